import type { MissingSubtitleList } from '@media-control/services/model/subtitle-manager';
import { countBy } from 'es-toolkit/array/countBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { BarChart } from '@/ui/components/charts/bar-chart';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { StatGroup } from '@/ui/components/layout/stat-group';

import { formatSubtitleLanguage } from './describe-subtitle';

const MAX_LANGUAGE_COUNT = 4;

export function SubtitleFigures({ list }: { list: MissingSubtitleList }): ReactNode {
  const i18n = useI18n();
  const { formatMessage, formatNumber } = i18n;
  const { subtitles, movieCount, episodeCount } = list;
  const countsByLanguage = countBy(subtitles, (subtitle) => formatSubtitleLanguage(subtitle, i18n));
  const bars = Object.entries(countsByLanguage).map(([label, value]) => ({
    label,
    value,
    valueLabel: formatNumber(value),
  }));

  return (
    <>
      <StatGroup
        stats={[
          { label: formatMessage('subtitles.films', { count: movieCount }), value: formatNumber(movieCount) },
          { label: formatMessage('subtitles.episodes', { count: episodeCount }), value: formatNumber(episodeCount) },
        ]}
      />
      {bars.length > 1 && (
        <ChartCard title={formatMessage('subtitles.byLanguage')} detail={formatMessage('subtitles.latest')}>
          <BarChart bars={orderBy(bars, ['value'], ['desc']).slice(0, MAX_LANGUAGE_COUNT)} />
        </ChartCard>
      )}
    </>
  );
}
