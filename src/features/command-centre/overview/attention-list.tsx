import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { getSectionHref } from '../command-section';
import type { AttentionEntry } from './use-attention';

/** Keeps the first tiles on a phone's screen. The row that expands the list counts as one. */
const MAX_COLLAPSED_ROW_COUNT = 3;
const TONE_ICONS = { danger: CircleAlert, warning: TriangleAlert };

export function AttentionList({ entries }: { entries: AttentionEntry[] }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = entries.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleEntries = isCollapsible && !isExpanded ? entries.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : entries;

  return (
    <ListGroup>
      {visibleEntries.map(({ section, service, item }) => (
        <ListRow
          key={`${service.id}/${section.capability}/${item.id}`}
          leading={<IconTile icon={TONE_ICONS[item.tone]} tone={item.tone} />}
          title={item.title}
          subtitle={joinDetails([service.name, item.detail])}
          onPress={() => router.push(getSectionHref({ section, service }))}
        />
      ))}
      {isCollapsible && (
        <ListRow
          title={formatMessage(isExpanded ? 'command.attention.showFewer' : 'command.attention.showMore', {
            count: entries.length - visibleEntries.length,
          })}
          titleColor="accent"
          hasChevron={false}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListGroup>
  );
}
