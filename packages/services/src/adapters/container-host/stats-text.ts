import type { ContainerStats } from '../../model/container-host';

const SIZE_PATTERN = /^([\d.]+) ?([KMGT]?)(i?)B$/i;
const UNIT_PREFIXES = ['', 'K', 'M', 'G', 'T'];

export type ResourceUsage = Pick<ContainerStats, 'cpuPercent' | 'memoryBytes' | 'memoryLimitBytes'>;

function parseSizeBytes(sizeText: string): number | undefined {
  const match = SIZE_PATTERN.exec(sizeText.trim());
  if (!match) {
    return undefined;
  }
  const [, amount, prefix = '', binaryMarker] = match;
  return Math.round(Number(amount) * (binaryMarker ? 1024 : 1000) ** UNIT_PREFIXES.indexOf(prefix.toUpperCase()));
}

/** Reads the columns of `docker stats`, such as "1.20%" and "12MiB / 2GiB". Undefined for its placeholder "--". */
export function parseStatsText({
  cpuText,
  memoryText,
}: {
  cpuText: string;
  memoryText: string;
}): ResourceUsage | undefined {
  const [memoryBytes, memoryLimitBytes] = memoryText.split('/').map(parseSizeBytes);
  const cpuPercent = Number.parseFloat(cpuText);
  return memoryBytes === undefined
    ? undefined
    : { cpuPercent: Number.isNaN(cpuPercent) ? undefined : cpuPercent, memoryBytes, memoryLimitBytes };
}
