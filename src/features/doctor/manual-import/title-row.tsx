import type { Title } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import { TitleArtwork } from '@/features/titles/title-artwork';
import { ListRow } from '@/ui/components/lists/list-row';

const POSTER_WIDTH = 36;

export function TitleRow({ title, onPress }: { title: Title; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      leading={<TitleArtwork image={title.poster} shape="poster" width={POSTER_WIDTH} />}
      title={title.name}
      subtitle={title.year?.toString()}
      onPress={onPress}
    />
  );
}
