import type { HomeSnapshot } from '@media-control/services/model/smart-home';
import Lamp from 'lucide-react-native/icons/lamp';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { CapabilityContentProps } from '@/features/command-centre/capability-screen';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { IconButton } from '@/ui/components/controls/icon-button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { useHomeControls } from '../state/use-home-controls';
import { useLiveHome } from '../state/use-live-home';
import { HomeListCell } from './home-list-cell';
import { createGroupSearch, createListItems, groupByRoom } from './list-items';
import { useCardColumnCount } from './use-card-column-count';

interface RoomListProps extends CapabilityContentProps {
  result: ServiceResult<HomeSnapshot>;
  initialSnapshot: HomeSnapshot;
}

export function RoomList({ service, title, switcher, result, initialSnapshot }: RoomListProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const columnCount = useCardColumnCount();
  const { store, isLive, streamError } = useLiveHome(service, initialSnapshot);
  const controls = useHomeControls(service, store);
  const rooms = useStore(store, (state) => state.rooms);
  const placements = useStore(store, (state) => state.placements);
  const [roomId, setRoomId] = useState<string>();
  const [query, setQuery] = useState<string>();

  const isSearching = query !== undefined;
  const unassignedName = formatMessage('smartHome.noRoom');
  const groups = useMemo(() => groupByRoom(rooms, placements, unassignedName), [rooms, placements, unassignedName]);
  const searchGroups = useMemo(() => createGroupSearch(groups), [groups]);
  const selectedGroup = groups.find(({ room }) => room.id === roomId);
  const visibleGroups = selectedGroup && !isSearching ? [selectedGroup] : searchGroups(query ?? '');

  function showAllDevices(): void {
    setQuery(undefined);
    setRoomId(undefined);
  }

  const header = (
    <View style={styles.header}>
      {switcher}
      {isSearching && (
        <SearchField autoFocus placeholder={formatMessage('smartHome.search')} value={query} onChangeText={setQuery} />
      )}
      {!isSearching && groups.length > 1 && (
        <ChipRow>
          <Chip
            label={formatMessage('smartHome.allRooms')}
            isSelected={!selectedGroup}
            onPress={() => setRoomId(undefined)}
          />
          {groups.map(({ room: { id, name } }) => (
            <Chip key={id} label={name} isSelected={id === roomId} onPress={() => setRoomId(id)} />
          ))}
        </ChipRow>
      )}
      <ServiceBanner results={isLive ? [] : [{ ...result, error: result.error ?? streamError }]} />
      <WriteBlockNote service={service} />
    </View>
  );

  return (
    <>
      <ScreenHeader
        variant="topLevel"
        title={title}
        subtitle={joinDetails([service.name, isLive ? formatMessage('smartHome.live') : undefined])}
        trailing={
          (groups.length > 0 || isSearching) && (
            <IconButton
              icon={isSearching ? X : Search}
              label={formatMessage(isSearching ? 'common.cancel' : 'common.search')}
              onPress={() => setQuery(isSearching ? undefined : '')}
            />
          )
        }
      />
      <RecyclingList
        // A new list starts at the top, where the search field appears.
        key={String(isSearching)}
        {...scrollProps}
        data={createListItems(visibleGroups, columnCount)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyMessage hasEntities={groups.length > 0} serviceName={service.name} onShowAll={showAllDevices} />
        }
        renderItem={({ item }) => <HomeListCell item={item} columnCount={columnCount} controls={controls} />}
      />
    </>
  );
}

interface EmptyMessageProps {
  hasEntities: boolean;
  serviceName: string;
  onShowAll: () => void;
}

function EmptyMessage({ hasEntities, serviceName, onShowAll }: EmptyMessageProps): ReactNode {
  const { formatMessage } = useI18n();
  const cause = hasEntities ? 'noMatch' : 'empty';
  return (
    <StateMessage
      layout={hasEntities ? 'card' : 'screen'}
      icon={hasEntities ? SearchX : Lamp}
      title={formatMessage(`smartHome.${cause}.title`)}
      message={formatMessage(`smartHome.${cause}.message`, { service: serviceName })}
      action={hasEntities ? { label: formatMessage('smartHome.noMatch.action'), onPress: onShowAll } : undefined}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
}));
