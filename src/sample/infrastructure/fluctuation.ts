/** Periods without a common multiple, so that the sum does not visibly repeat. The weights add up to 1. */
const WAVES = [
  { periodSec: 173, weight: 0.45 },
  { periodSec: 47, weight: 0.35 },
  { periodSec: 19, weight: 0.2 },
];

/** A smooth value from -1 to 1 that depends only on the time. Each `seed` gives a different curve. */
export function getFluctuation(nowMs: number, seed: number): number {
  return WAVES.reduce(
    (sum, { periodSec, weight }, index) =>
      sum + weight * Math.sin((2 * Math.PI * nowMs) / (periodSec * 1000) + seed * (index + 1)),
    0,
  );
}
