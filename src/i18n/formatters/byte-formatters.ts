import type { FormatMessage } from '../catalog';
import type { FormatNumber } from './number-formatters';

export interface ByteFormatters {
  /** "14.2 GB", in decimal units. */
  formatBytes: (sizeBytes: number) => string;
  /** "16 GB" for 16 GiB, because memory is sold and allotted in binary units. */
  formatMemory: (sizeBytes: number) => string;
  /** "9.1 of 14.2 GB", in the unit of `totalBytes`. */
  formatByteProgress: (completedBytes: number, totalBytes: number) => string;
  /** "21 MB/s" */
  formatSpeed: (bytesPerSecond: number) => string;
}

interface ByteUnit {
  prefix: string;
  sizeBytes: number;
}

const BYTE_UNIT: ByteUnit = { prefix: '', sizeBytes: 1 };
const PREFIXED_UNITS: readonly ByteUnit[] = [
  { prefix: 'P', sizeBytes: 1e15 },
  { prefix: 'T', sizeBytes: 1e12 },
  { prefix: 'G', sizeBytes: 1e9 },
  { prefix: 'M', sizeBytes: 1e6 },
  { prefix: 'k', sizeBytes: 1e3 },
];

// 999.5 MB rounds to "1,000 MB", so it belongs to the next unit.
const MIN_UNIT_FRACTION = 0.9995;

function selectUnit(sizeBytes: number): ByteUnit {
  return PREFIXED_UNITS.find((unit) => sizeBytes / unit.sizeBytes >= MIN_UNIT_FRACTION) ?? BYTE_UNIT;
}

export function createByteFormatters(formatMessage: FormatMessage, formatNumber: FormatNumber): ByteFormatters {
  function formatAmount(sizeBytes: number, unit: ByteUnit): string {
    const amount = Math.max(sizeBytes, 0) / unit.sizeBytes;
    return formatNumber(amount, { maximumFractionDigits: amount < 100 ? 1 : 0 });
  }

  function formatBytes(sizeBytes: number): string {
    const unit = selectUnit(sizeBytes);
    return formatMessage('units.bytes', { amount: formatAmount(sizeBytes, unit), prefix: unit.prefix });
  }

  return {
    formatBytes,
    formatMemory: (sizeBytes) => {
      const unitExponent = Math.floor(Math.log2(Math.max(sizeBytes, 1)) / 10);
      return formatBytes(sizeBytes * (1000 / 1024) ** unitExponent);
    },
    formatByteProgress: (completedBytes, totalBytes) =>
      formatMessage('units.progress', {
        completed: formatAmount(completedBytes, selectUnit(totalBytes)),
        total: formatBytes(totalBytes),
      }),
    formatSpeed: (bytesPerSecond) => formatMessage('units.speed', { size: formatBytes(bytesPerSecond) }),
  };
}
