import type { ImportCandidate, ImportFile } from '@media-control/services/model/manager-maintenance';
import type { StoredTitle } from '@media-control/services/model/title';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Finding } from '@/database/schema/findings';
import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import { useFix } from '../fixes/use-fix';
import { FailureBanner } from '../review/failure-banner';
import { hasDuplicateEpisode } from './match-files';
import { TitleRow } from './title-row';

export interface MatcherProps {
  finding: Finding;
  manager: Service;
  candidates: ImportCandidate[];
  title: StoredTitle;
  onChangeTitle: () => void;
}

interface ImportFormProps extends MatcherProps {
  files: ImportFile[];
  /** A row below the title's. */
  seasonRow?: ReactNode;
  /** The rows that choose `files`. */
  children: ReactNode;
}

export function ImportForm({ finding, title, onChangeTitle, files, seasonRow, children }: ImportFormProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { startFix, isRunning, blockedService } = useFix(finding);
  const hasDuplicate = hasDuplicateEpisode(files);

  const footer = (
    <>
      {blockedService && <WriteBlockNote service={blockedService} />}
      {hasDuplicate && (
        <Footnote icon={TriangleAlert} iconTone="warning">
          {formatMessage('doctor.import.duplicateEpisode')}
        </Footnote>
      )}
      <Button
        label={formatMessage('doctor.import.submit', { count: files.length })}
        isLoading={isRunning}
        isDisabled={files.length === 0 || hasDuplicate || !finding.isReviewed || blockedService !== undefined}
        onPress={() => startFix({ importFiles: files, onClosed: () => router.back() })}
      />
    </>
  );

  return (
    <FormScreen footer={footer}>
      {finding.failure && <FailureBanner failure={finding.failure} />}
      <Section
        title={formatMessage('doctor.import.target')}
        action={{ label: formatMessage('doctor.import.change'), isDisabled: isRunning, onPress: onChangeTitle }}
      >
        <ListGroup>
          <TitleRow title={title} />
          {seasonRow}
        </ListGroup>
      </Section>
      <Section title={formatMessage('doctor.import.files')}>{children}</Section>
      <Footnote icon={Info}>{formatMessage('doctor.import.note')}</Footnote>
    </FormScreen>
  );
}
