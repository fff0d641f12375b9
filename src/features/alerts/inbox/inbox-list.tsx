import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { StoredAlert } from '@/database/schema/alerts';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { SplitView } from '@/ui/navigation/split-view';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { useNowMs } from '@/ui/use-now-ms';

import { AlertPane } from './alert-pane';
import { AlertRow } from './alert-row';

/** Indexed by the number of days before today. */
const DAY_MESSAGE_IDS = ['calendar.today', 'alerts.yesterday'] as const;

function DayHeader({ instantMs }: { instantMs: number }): ReactNode {
  const { formatMessage, formatDate } = useI18n();
  const messageId = DAY_MESSAGE_IDS[differenceInCalendarDays(useNowMs(), instantMs)];
  const title = messageId ? formatMessage(messageId) : upperFirst(formatDate(instantMs, 'weekdayDayMonthLong'));

  return (
    <View style={styles.dayHeader}>
      <SectionHeader title={title} />
    </View>
  );
}

function isDayBoundary(alert: StoredAlert, neighbour: StoredAlert | undefined): boolean {
  return !neighbour || !isSameDay(alert.occurredAtMs, neighbour.occurredAtMs);
}

export function InboxList({ alerts, banner }: { alerts: StoredAlert[]; banner: ReactElement }): ReactNode {
  const scrollProps = useScreenScrollProps({ width: 'full' });
  const hasDetailPane = useHasDetailPane();
  const [selectedId, setSelectedId] = useState(alerts[0]?.id);
  const paneAlert = hasDetailPane ? (alerts.find(({ id }) => id === selectedId) ?? alerts[0]) : undefined;
  const items = alerts.map((alert, index) => ({
    ...alert,
    isFirst: isDayBoundary(alert, alerts[index - 1]),
    isLast: isDayBoundary(alert, alerts[index + 1]),
    isSelected: alert === paneAlert,
  }));

  return (
    <SplitView pane={paneAlert && <AlertPane key={paneAlert.id} alert={paneAlert.alert} />}>
      <RecyclingList
        {...scrollProps}
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={banner}
        renderItem={({ item }) => (
          <>
            {item.isFirst && <DayHeader instantMs={item.occurredAtMs} />}
            <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
              <AlertRow
                alert={item.alert}
                status={item.status}
                isSelected={item.isSelected}
                onSelect={hasDetailPane ? () => setSelectedId(item.id) : undefined}
              />
            </ListGroupCell>
          </>
        )}
      />
    </SplitView>
  );
}

const styles = StyleSheet.create((theme) => ({
  dayHeader: { paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
}));
