const PRESET_LIMITS_BPS = [500e3, 1e6, 2e6, 5e6, 10e6, 25e6, 50e6];

// A client that stores whole KiB reports a preset up to this much off.
const ROUNDING_TOLERANCE_BPS = 1024;

/** The presets and `currentLimitBps`, in ascending order. It replaces the preset that it was rounded from. */
export function listSpeedLimits(currentLimitBps: number | undefined): number[] {
  if (currentLimitBps === undefined) {
    return PRESET_LIMITS_BPS;
  }
  const otherLimits = PRESET_LIMITS_BPS.filter(
    (limitBps) => Math.abs(limitBps - currentLimitBps) > ROUNDING_TOLERANCE_BPS,
  );
  return [...otherLimits, currentLimitBps].sort((first, second) => first - second);
}
