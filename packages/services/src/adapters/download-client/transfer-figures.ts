import { clamp } from 'es-toolkit/math/clamp';

/** From 0 to 1, and 0 while the size is unknown. */
export function calculateProgress(doneBytes: number, sizeBytes: number): number {
  return sizeBytes > 0 ? clamp(doneBytes / sizeBytes, 0, 1) : 0;
}

/** Undefined while no data moves. */
export function calculateEtaSec(remainingBytes: number, speedBps: number): number | undefined {
  return remainingBytes > 0 && speedBps > 0 ? Math.ceil(remainingBytes / speedBps) : undefined;
}
