import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Spinner } from '@/ui/components/feedback/spinner';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Icon } from '@/ui/components/icon';

import type { LibraryRecord } from '../records/title-records';
import { useSetPlayed } from './use-set-played';

/** For a series it asks first, because the change overwrites the state of every episode. */
export function WatchedButton({ record }: { record: LibraryRecord }): ReactNode {
  const { service, title } = record;
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const playedChange = useSetPlayed(record);

  async function togglePlayed(): Promise<void> {
    const isConfirmed =
      title.mediaType === 'movie' ||
      (await confirm({
        title: formatMessage(title.isPlayed ? 'title.markSeries.unwatched' : 'title.markSeries.watched'),
        message: formatMessage('title.markSeries.message', { service: service.name, title: title.name }),
        confirmLabel: formatMessage('title.markSeries.confirm'),
      }));
    if (isConfirmed) {
      playedChange.mutate({ itemId: title.itemId, isPlayed: !title.isPlayed });
    }
  }

  return (
    <Pressable
      aria-label={formatMessage(title.isPlayed ? 'title.markUnwatched' : 'title.markWatched')}
      isBusy={playedChange.isPending}
      isDisabled={playedChange.writeBlock !== undefined}
      onPress={() => void togglePlayed()}
      style={[styles.button, title.isPlayed && styles.playedButton]}
    >
      {playedChange.isPending ? (
        <Spinner />
      ) : (
        <Icon icon={title.isPlayed ? Check : Eye} size={22} color={title.isPlayed ? 'success' : 'text'} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.sizes.button,
    height: theme.sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceRaised,
  },
  playedButton: { backgroundColor: theme.tints.success },
}));
