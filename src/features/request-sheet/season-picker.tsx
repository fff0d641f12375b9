import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';

import { describeAvailability } from '@/features/requests/availability';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { Badge } from '@/ui/components/status/badge';

import { listSelectedSeasons, type SeasonOption } from './season-options';

interface SeasonPickerProps {
  seasons: SeasonOption[];
  excludedSeasonNumbers: number[];
  onChange: (excludedSeasonNumbers: number[]) => void;
}

export function SeasonPicker({ seasons, excludedSeasonNumbers, onChange }: SeasonPickerProps): ReactNode {
  const { formatMessage } = useI18n();
  const selectableNumbers = listSelectedSeasons(seasons, []);
  const selectedNumbers = listSelectedSeasons(seasons, excludedSeasonNumbers);
  const action =
    selectedNumbers.length === selectableNumbers.length
      ? { label: formatMessage('requestSheet.selectNone'), onPress: () => onChange(selectableNumbers) }
      : { label: formatMessage('requestSheet.selectAll'), onPress: () => onChange([]) };

  function renderSeason({ seasonNumber, episodeCount, availability }: SeasonOption): ReactNode {
    const title = formatMessage('title.season', { seasonNumber });
    const subtitle =
      episodeCount === undefined ? undefined : formatMessage('title.episodeCount', { count: episodeCount });
    const badge = describeAvailability(availability, formatMessage);

    return badge ? (
      <ListRow
        key={seasonNumber}
        title={title}
        titleColor="textSecondary"
        subtitle={subtitle}
        trailing={<Badge {...badge} />}
      />
    ) : (
      <SwitchRow
        key={seasonNumber}
        title={title}
        subtitle={subtitle}
        value={selectedNumbers.includes(seasonNumber)}
        onValueChange={() => onChange(xor(excludedSeasonNumbers, [seasonNumber]))}
      />
    );
  }

  if (seasons.length === 0) {
    return null;
  }
  return (
    <Section title={formatMessage('title.seasons')} action={selectableNumbers.length > 1 ? action : undefined}>
      <ListGroup>{seasons.map(renderSeason)}</ListGroup>
    </Section>
  );
}
