import type { StoredTitle } from '@media-control/services/model/title';
import { useLocalSearchParams } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';
import { type ReactNode, useState } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import type { Finding } from '@/database/schema/findings';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { findManualImportStep } from '../findings/finding-state';
import { useFinding } from '../findings/use-findings';
import { importCandidatesQuery } from '../queries';
import { ClosedFindingMessage } from '../review/closed-finding-message';
import { EpisodeMatcher } from './episode-matcher';
import { FilmMatcher } from './film-matcher';
import { TitlePicker } from './title-picker';

export function ManualImportScreen(): ReactNode {
  const { findingId } = useLocalSearchParams<{ findingId?: string }>();
  const { formatMessage } = useI18n();
  const finding = useFinding(findingId);
  const step = finding ? findManualImportStep(finding.diagnosis) : undefined;
  const manager = useService(step?.serviceId);

  return (
    <>
      <ScreenHeader title={formatMessage('doctor.import.title')} subtitle={manager?.name} />
      {finding && step && manager ? (
        <ManualImport finding={finding} manager={manager} downloadId={step.downloadId} />
      ) : (
        <ScrollScreen>{finding === undefined ? <ListSkeleton /> : <ClosedFindingMessage />}</ScrollScreen>
      )}
    </>
  );
}

interface ManualImportProps {
  finding: Finding;
  manager: Service;
  downloadId: string;
}

function ManualImport({ finding, manager, downloadId }: ManualImportProps): ReactNode {
  const { formatMessage } = useI18n();
  const result = useServiceQuery(importCandidatesQuery, { service: manager, parameters: { downloadId } });
  const [titleOverride, setTitleOverride] = useState<StoredTitle>();
  const [isTitlePickerOpen, setIsTitlePickerOpen] = useState(false);
  const candidates = result.data ?? [];
  const title =
    titleOverride ?? finding.diagnosis.subject?.queueItem?.title ?? candidates.find((file) => file.title)?.title;

  function selectTitle(selectedTitle: StoredTitle): void {
    setTitleOverride(selectedTitle);
    setIsTitlePickerOpen(false);
  }

  if (candidates.length === 0) {
    return (
      <ScrollScreen>
        <QueryView result={result} skeleton={<ListSkeleton />}>
          {() => (
            <StateMessage
              icon={FolderX}
              title={formatMessage('doctor.import.noFiles.title')}
              message={formatMessage('doctor.import.noFiles.message', { manager: manager.name })}
            />
          )}
        </QueryView>
      </ScrollScreen>
    );
  }
  if (!title || isTitlePickerOpen) {
    return (
      <TitlePicker manager={manager} onSelect={selectTitle} onCancel={title && (() => setIsTitlePickerOpen(false))} />
    );
  }
  const Matcher = title.mediaType === 'movie' ? FilmMatcher : EpisodeMatcher;
  return (
    <Matcher
      finding={finding}
      manager={manager}
      candidates={candidates}
      title={title}
      onChangeTitle={() => setIsTitlePickerOpen(true)}
    />
  );
}
