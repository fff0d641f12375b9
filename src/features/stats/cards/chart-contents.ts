import { minutesInHour } from 'date-fns/constants';

import type { TitleCounts } from '@/database/repositories/title-count-repository';
import { formatGenre } from '@/features/titles/format-genre';
import type { I18n } from '@/i18n/create-i18n';
import type { ChartBar } from '@/ui/components/charts/chart-bar';

import { type DecadeTotal, listDecades, listLatestYears } from '../figures/periods';
import type { TasteProfile } from '../figures/taste-profile';
import { listTopTotals } from '../figures/totals';

const LIBRARY_GENRE_COUNT = 6;

export interface ChartContent {
  kind: 'ranking' | 'sequence';
  title: string;
  detail?: string;
  bars: ChartBar[];
}

function formatDecade({ key, includesEarlier }: DecadeTotal, { formatMessage }: I18n): string {
  const label = formatMessage('stats.decade', { digits: String(key).slice(-2) });
  return includesEarlier ? `≤${label}` : label;
}

export function createTasteCharts(profile: TasteProfile, i18n: I18n): Record<'genres' | 'decades', ChartContent> {
  const { formatMessage, formatNumber, formatPercent } = i18n;

  function createHoursBar(decade: DecadeTotal): ChartBar {
    const hours = decade.amount / minutesInHour;
    const valueLabel = formatNumber(hours, { maximumFractionDigits: hours < 10 ? 1 : 0 });
    return { label: formatDecade(decade, i18n), value: hours, valueLabel };
  }

  return {
    genres: {
      kind: 'ranking',
      title: formatMessage('stats.topGenres'),
      detail: formatMessage('stats.shareOfWatchTime'),
      bars: profile.topGenres.map(({ name, weight }) => ({
        label: formatGenre(name, formatMessage),
        value: weight,
        valueLabel: formatPercent(weight),
      })),
    },
    decades: {
      kind: 'sequence',
      title: formatMessage('stats.watchTimeByDecade'),
      detail: formatMessage('stats.hours'),
      bars: listDecades(profile.minutesByYear).map(createHoursBar),
    },
  };
}

export function createLibraryCharts(
  { countsByGenre, countsByYear }: TitleCounts,
  i18n: I18n,
): Record<'genres' | 'decades' | 'years', ChartContent> {
  const { formatMessage, formatNumber } = i18n;
  const createBar = (label: string, value: number): ChartBar => ({ label, value, valueLabel: formatNumber(value) });

  return {
    genres: {
      kind: 'ranking',
      title: formatMessage('stats.titlesByGenre'),
      bars: listTopTotals(countsByGenre, LIBRARY_GENRE_COUNT).map(({ key, amount }) =>
        createBar(formatGenre(key, formatMessage), amount),
      ),
    },
    decades: {
      kind: 'sequence',
      title: formatMessage('stats.titlesByDecade'),
      bars: listDecades(countsByYear).map((decade) => createBar(formatDecade(decade, i18n), decade.amount)),
    },
    years: {
      kind: 'sequence',
      title: formatMessage('stats.titlesByYear'),
      bars: listLatestYears(countsByYear).map(({ key, amount }) => createBar(String(key), amount)),
    },
  };
}
