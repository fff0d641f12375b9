import type { MissingSubtitle } from '@media-control/services/model/subtitle-manager';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useTitleByName } from '@/features/downloads/entries/use-entry-title';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import { describeSubtitle } from './describe-subtitle';
import { FetchButton } from './fetch-button';

export function SubtitleRow({ service, subtitle }: { service: Service; subtitle: MissingSubtitle }): ReactNode {
  const i18n = useI18n();
  const formatDetails = useDetailFormatter();
  const openTitle = useOpenTitle();
  const title = useTitleByName({ name: subtitle.titleName, seasonNumber: subtitle.episode?.seasonNumber });

  return (
    <ListRow
      leading={<TitleArtwork image={title?.poster} shape="poster" width={40} />}
      title={subtitle.titleName}
      subtitle={describeSubtitle(subtitle, i18n, formatDetails)}
      control={<FetchButton key={subtitle.id} service={service} subtitle={subtitle} />}
      hasChevron={false}
      onPress={title && (() => openTitle(title))}
    />
  );
}
