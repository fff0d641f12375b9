import { type Href, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { getSectionHref } from '../command-section';
import type { AttentionEntry } from './use-attention';

/** Keeps the first tiles on a phone's screen. The row that expands the list counts as one. */
const MAX_COLLAPSED_ROW_COUNT = 3;
const MIN_CARD_WIDTH = 280;
const TONE_ICONS = { danger: CircleAlert, warning: TriangleAlert };

function getEntryHref({ section, service, item: { route } }: AttentionEntry): Href {
  return route
    ? { ...route, params: { ...route.params, serviceId: service.id } }
    : getSectionHref({ section, service });
}

/** Rows in one card, or cards side by side where the collapsed list fits on one line. */
export function AttentionList({ entries }: { entries: AttentionEntry[] }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const isSideBySide = useColumnCount(MIN_CARD_WIDTH) >= MAX_COLLAPSED_ROW_COUNT;
  const isCollapsible = entries.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleEntries = isCollapsible && !isExpanded ? entries.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : entries;

  const entryRows = visibleEntries.map(({ section, service, item }) => (
    <ListRow
      key={`${service.id}/${section.capability}/${item.id}`}
      leading={<IconTile icon={TONE_ICONS[item.tone]} tone={item.tone} />}
      title={item.title}
      subtitle={joinDetails([service.name, item.detail])}
      onPress={() => router.push(getEntryHref({ section, service, item }))}
    />
  ));
  const toggleRow = (
    <ListRow
      key="toggle"
      title={formatMessage(isExpanded ? 'command.attention.showFewer' : 'command.attention.showMore', {
        count: entries.length - visibleEntries.length,
      })}
      titleColor="accent"
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const rows = isCollapsible ? [...entryRows, toggleRow] : entryRows;

  if (!isSideBySide) {
    return <ListGroup>{rows}</ListGroup>;
  }
  return (
    <Grid columnCount={Math.min(rows.length, MAX_COLLAPSED_ROW_COUNT)}>
      {rows.map((row) => (
        <Card key={row.key} isPadded={false} style={styles.card}>
          {row}
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
