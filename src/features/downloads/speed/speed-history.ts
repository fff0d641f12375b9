import { POLL_INTERVAL_MS } from '../entries/polling';

const HISTORY_DURATION_MS = 2 * 60_000;

export interface SpeedSample {
  readAtMs: number;
  speedBps: number;
}

function getPollIndex({ readAtMs }: SpeedSample): number {
  return Math.floor(readAtMs / POLL_INTERVAL_MS.client);
}

/** Keeps one sample for each poll interval, however many clients answer in it. */
export function appendSpeedSample(samples: SpeedSample[], newSample: SpeedSample): SpeedSample[] {
  const keptSamples = samples.filter(
    (sample) =>
      newSample.readAtMs - sample.readAtMs <= HISTORY_DURATION_MS && getPollIndex(sample) < getPollIndex(newSample),
  );
  return [...keptSamples, newSample];
}
