import { compact } from 'es-toolkit/array/compact';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useDownloadFinding } from '@/features/doctor/findings/use-findings';
import { FindingLink } from '@/features/doctor/indicators/finding-link';
import type { FormatMessage } from '@/i18n/catalog';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { TextButton } from '@/ui/components/controls/text-button';
import { Text } from '@/ui/components/text';

import { describeStatus } from '../describe-status';
import { DownloadDetails } from './download-details';
import type { Stage } from './timeline-steps';
import type { ProgressStatus, TitleProgress } from './title-progress';

/** The download's own sheet has the actions that resolve these. */
const INTERRUPTED_STATUSES: ProgressStatus[] = ['paused', 'stalled', 'downloadFailed', 'importBlocked'];

interface CurrentStepDetailsProps {
  stage: Stage;
  progress: TitleProgress;
  /** The title's downloads on every manager. */
  downloadCount: number;
}

function listNotes(
  { stage, progress, downloadCount, hasFinding }: CurrentStepDetailsProps & { hasFinding: boolean },
  formatMessage: FormatMessage,
): string[] {
  const { status, request, download, managerRecord } = progress;
  if (stage === 'request' && request) {
    const seasonNames = request.seasons.map((seasonNumber) => formatMessage('title.season', { seasonNumber }));
    return [
      joinDetails([
        formatMessage('timeline.completed.request', { name: request.requestedBy }),
        seasonNames.join(', '),
        request.is4k ? '4K' : undefined,
      ]),
    ];
  }

  const message = status === 'importBlocked' || status === 'downloadFailed' ? download?.problemMessages[0] : undefined;
  return compact([
    status === 'stalled' && !hasFinding && formatMessage('timeline.stalledHint'),
    message &&
      managerRecord &&
      formatMessage('timeline.managerReport', { service: managerRecord.service.name, message }),
    downloadCount > 1 && formatMessage('timeline.otherDownloads', { count: downloadCount - 1 }),
  ]);
}

export function CurrentStepDetails(props: CurrentStepDetailsProps): ReactNode {
  const { status, download } = props.progress;
  const router = useRouter();
  const finding = useDownloadFinding(download?.downloadId);
  const { formatMessage } = useI18n();

  return (
    <>
      {props.stage === 'download' && download && (
        <DownloadDetails download={download} tone={describeStatus(status, formatMessage).tone} />
      )}
      {listNotes({ ...props, hasFinding: finding !== undefined }, formatMessage).map((note) => (
        <Text key={note} variant="caption" color="textSecondary">
          {note}
        </Text>
      ))}
      {finding && <FindingLink finding={finding} />}
      {download && INTERRUPTED_STATUSES.includes(status) && (
        <View style={styles.link}>
          <TextButton
            label={formatMessage('timeline.showDownload')}
            onPress={() => router.push({ pathname: '/downloads/details', params: { entryKey: download.entryKey } })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: { alignSelf: 'flex-start', paddingVertical: theme.spacing.xs },
}));
