import type { Artist } from '@media-control/services/model/music-manager';
import { useRouter } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { ArtworkCard } from '@/ui/components/media/artwork-card';

import { getArtistHref } from './artist-link';
import { hasMissingTracks } from './filter-artists';

export function ArtistCard({ serviceId, artist }: { serviceId: string; artist: Artist }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const source = useImageSource(artist.portrait);

  return (
    <ArtworkCard
      shape="square"
      placeholderIcon={Music}
      source={source}
      title={artist.name}
      subtitle={formatMessage('music.albumCount', { count: artist.albumCount })}
      badge={
        hasMissingTracks(artist)
          ? { icon: CircleDashed, tone: 'warning', label: formatMessage('titleStatus.missing') }
          : undefined
      }
      onPress={() => router.push(getArtistHref({ serviceId, artistId: artist.id }))}
    />
  );
}
