import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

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
    <Button
      variant="secondary"
      icon={title.isPlayed ? EyeOff : Check}
      label={formatMessage(title.isPlayed ? 'title.markUnwatched' : 'title.markWatched')}
      isLoading={playedChange.isPending}
      isDisabled={playedChange.writeBlock !== undefined}
      onPress={() => void togglePlayed()}
    />
  );
}
