/** A DNS server's blocking setting, and the timer that inverts it. */
export function createBlockingTimer() {
  let setting = { isEnabled: true, invertsAtMs: Infinity };

  return {
    writeState(isEnabled: boolean, durationMs = Infinity) {
      setting = { isEnabled, invertsAtMs: Date.now() + durationMs };
    },
    readState(): { isEnabled: boolean; remainingMs?: number } {
      const remainingMs = setting.invertsAtMs - Date.now();
      if (remainingMs <= 0) {
        return { isEnabled: !setting.isEnabled };
      }
      return { isEnabled: setting.isEnabled, remainingMs: Number.isFinite(remainingMs) ? remainingMs : undefined };
    },
  };
}
