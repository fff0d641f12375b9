import type { I18n } from '@/i18n/create-i18n';
import { MISSING_FIGURE } from '@/i18n/missing-figure';

/** Keeps one decimal, because most containers idle below 1%. */
export function formatCpuPercent(cpuPercent: number | undefined, { formatNumber }: I18n): string {
  return cpuPercent === undefined
    ? MISSING_FIGURE
    : formatNumber(cpuPercent / 100, { style: 'percent', minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
