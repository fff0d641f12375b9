import type { Room } from '@media-control/services/model/smart-home';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';

import { describeEntity } from '../cards/describe-entity';
import { EntityCard } from '../cards/entity-card';
import type { HomeStore } from '../state/home-store';
import { useEntity } from '../state/use-entity';
import type { HomeControls } from '../state/use-home-controls';
import { countColumns, type HomeListItem } from './list-items';

interface HomeListCellProps {
  item: HomeListItem;
  columnCount: number;
  controls: HomeControls;
}

export function HomeListCell({ item, columnCount, controls }: HomeListCellProps): ReactNode {
  if (item.kind === 'header') {
    return <RoomHeader room={item.room} store={controls.store} />;
  }
  const emptyColumnCount = columnCount - countColumns(item.cells);

  return (
    <View style={styles.row}>
      {item.cells.map(({ entityId, columnSpan }) => (
        // A recycled switch or slider would animate from the previous entity's value.
        <View key={entityId} style={styles.cell(columnSpan)}>
          <EntityCard entityId={entityId} isFullWidth={item.cells.length === 1} controls={controls} />
        </View>
      ))}
      {emptyColumnCount > 0 && <View style={styles.cell(emptyColumnCount)} />}
    </View>
  );
}

function RoomHeader({ room, store }: { room: Room; store: HomeStore }): ReactNode {
  const i18n = useI18n();
  const [firstSensorId, secondSensorId] = room.summarySensorIds;
  const sensors = [useEntity(store, firstSensorId), useEntity(store, secondSensorId)];

  return (
    <View style={styles.header}>
      <SectionHeader
        size="large"
        title={room.name}
        detail={joinDetails(sensors.map((sensor) => (sensor?.isAvailable ? describeEntity(sensor, i18n) : undefined)))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingTop: 10, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  // The basis is the gaps that the cell covers, so that columns line up from row to row.
  cell: (columnSpan: number) => ({ flexGrow: columnSpan, flexBasis: (columnSpan - 1) * theme.spacing.md }),
}));
