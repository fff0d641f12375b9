import type { Title } from '@media-control/services/model/title';
import { useLocalSearchParams, useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ServiceBanner } from '@/features/service-state/service-banner';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';

import { DownloadPoster } from '../download-poster';
import { describeContent } from '../entries/describe-entry';
import type { DownloadResults } from '../entries/join-downloads';
import { useDownloadEntries } from '../entries/use-download-entries';
import { DownloadDetails } from './download-details';
import { EntryButtons } from './entry-buttons';

export function DownloadSheet(): ReactNode {
  const { entryKey } = useLocalSearchParams<{ entryKey?: string }>();
  const router = useRouter();
  const i18n = useI18n();
  const openTitle = useOpenTitle();
  const { entries, ...results } = useDownloadEntries();
  const entry = entries.find(({ key }) => key === entryKey);

  function closeAndOpenTitle(title: Title): void {
    router.back();
    openTitle(title);
  }

  if (!entry) {
    return (
      <Sheet title={i18n.formatMessage('downloads.detail.title')}>
        <MissingEntry {...results} />
      </Sheet>
    );
  }

  const { name, details } = describeContent(entry, i18n);
  return (
    <Sheet
      title={name}
      subtitle={joinDetails([details, entry.service.name])}
      leading={<DownloadPoster entry={entry} />}
      footer={<EntryButtons entry={entry} onRemove={() => router.back()} />}
    >
      <DownloadDetails entry={entry} onOpenTitle={closeAndOpenTitle} />
    </Sheet>
  );
}

function MissingEntry({ clientResults, queueResults }: DownloadResults): ReactNode {
  const { formatMessage } = useI18n();
  const results = [...clientResults, ...queueResults];

  if (results.some(({ isLoading }) => isLoading)) {
    return <ListSkeleton leading="none" />;
  }
  return (
    <ServiceBanner
      results={results}
      fallback={
        <StateMessage
          layout="card"
          icon={SearchX}
          title={formatMessage('downloads.detail.missing.title')}
          message={formatMessage('downloads.detail.missing.message')}
        />
      }
    />
  );
}
