import type { ManagedTitle, TitlePart } from '@media-control/services/model/library-manager';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { getReleaseSearchHref } from './managed-title-link';
import { useAutomaticSearch } from './use-automatic-search';

/** The manage sheet's searches. Each closes the sheet. */
export function SearchActions({ service, title }: { service: Service; title: ManagedTitle }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const automaticSearch = useAutomaticSearch(service);
  const isDisabled = automaticSearch.writeBlock !== undefined || automaticSearch.isPending;
  const part: TitlePart = { kind: 'title', itemId: title.itemId };

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Search} tone="accent" />}
          title={formatMessage('manage.automaticSearch')}
          subtitle={formatMessage('manage.automaticSearch.hint', { service: service.name })}
          trailing={automaticSearch.isPending && <Spinner />}
          hasChevron={false}
          isDisabled={isDisabled}
          onPress={() => automaticSearch.mutate(part, { onSuccess: () => router.back() })}
        />
        {title.mediaType === 'movie' && (
          <ListRow
            leading={<IconTile icon={TextSearch} tone="accent" />}
            title={formatMessage('manage.chooseRelease')}
            subtitle={formatMessage('manage.chooseRelease.hint')}
            isDisabled={isDisabled}
            onPress={() => router.replace(getReleaseSearchHref({ serviceId: service.id, part, partName: title.name }))}
          />
        )}
      </ListGroup>
      {title.mediaType === 'tv' && <Footnote>{formatMessage('manage.seriesHint')}</Footnote>}
    </>
  );
}
