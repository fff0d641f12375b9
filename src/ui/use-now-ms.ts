import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time. The default interval is precise enough for text that shows minutes. */
export function useNowMs(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
