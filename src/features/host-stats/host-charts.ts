import type { HostMetric, HostSample } from '@media-control/services/model/host-monitor';

import type { MessageId } from '@/i18n/catalog';
import type { I18n } from '@/i18n/create-i18n';
import type { ColorName } from '@/ui/theme/themes';

interface ChartSeries {
  metric: HostMetric;
  color: ColorName;
  /** For a chart with several series. */
  labelId?: MessageId;
}

export interface HostChart {
  titleId: MessageId;
  series: readonly [ChartSeries, ...ChartSeries[]];
  /** The vertical axis reaches at least this value. */
  minAxisMax: number;
  formatValue: (value: number, i18n: I18n) => string;
}

const formatFraction: HostChart['formatValue'] = (fraction, i18n) => i18n.formatPercent(fraction);

const HOST_CHARTS: readonly HostChart[] = [
  {
    titleId: 'hostStats.cpu',
    series: [{ metric: 'cpuFraction', color: 'accent' }],
    minAxisMax: 1,
    formatValue: formatFraction,
  },
  {
    titleId: 'hostStats.memory',
    series: [{ metric: 'memoryFraction', color: 'accent' }],
    minAxisMax: 1,
    formatValue: formatFraction,
  },
  {
    titleId: 'hostStats.temperature',
    series: [{ metric: 'temperatureCelsius', color: 'accent' }],
    minAxisMax: 80,
    formatValue: (celsius, i18n) => i18n.formatTemperature(celsius),
  },
  {
    titleId: 'hostStats.network',
    series: [
      { metric: 'receiveRateBps', color: 'accent', labelId: 'hostStats.received' },
      { metric: 'sendRateBps', color: 'success', labelId: 'hostStats.sent' },
    ],
    minAxisMax: 10_000,
    formatValue: (rateBps, i18n) => i18n.formatSpeed(rateBps),
  },
];

/** The charts for which `samples` have a reading, the most important first. */
export function listHostCharts(samples: HostSample[]): HostChart[] {
  return HOST_CHARTS.filter(({ series: [{ metric }] }) => samples.some((sample) => sample[metric] !== undefined));
}

/** Rounds a positive `value` up to one significant digit. */
export function roundUpAxisMax(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return Math.ceil(value / magnitude) * magnitude;
}
