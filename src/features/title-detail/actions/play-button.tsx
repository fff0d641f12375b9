import { selectEpisodeToPlay } from '@media-control/services/rules/episode-order';
import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { formatItemNumber } from '@/features/titles/format-item-number';
import { getPlayerHref } from '@/features/titles/player-link';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import type { LibraryRecord } from '../records/title-records';

export function PlayButton({ record: { title, episodes } }: { record: LibraryRecord }): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const episode = episodes?.length ? selectEpisodeToPlay(episodes) : undefined;
  const target = episode ?? title;
  const action = target.positionSec ? 'resume' : 'play';
  const name = episode && formatItemNumber(episode, i18n);

  return (
    <Button
      icon={Play}
      isIconFilled
      label={
        name === undefined
          ? i18n.formatMessage(`player.${action}`)
          : i18n.formatMessage(`player.${action}Item`, { name })
      }
      onPress={() => router.push(getPlayerHref(target))}
    />
  );
}
