import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { describeServiceError } from '@/features/service-state/describe-service-error';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';
import { Text } from '@/ui/components/text';

import type { ContainerProps } from '../container-route';
import { LogLineText } from './log-line-text';
import { LogSkeleton } from './log-skeleton';
import { type ContainerLog, useContainerLog } from './use-container-log';

interface PreviewLinesProps extends ContainerLog {
  serviceName: string;
  lineCount: number;
}

function PreviewLines({ lines, error, serviceName, lineCount }: PreviewLinesProps): ReactNode {
  const { formatMessage } = useI18n();

  if (lines?.length) {
    return lines.slice(-lineCount).map((line) => <LogLineText key={line.id} line={line} numberOfLines={1} />);
  }
  if (!lines && !error) {
    return <LogSkeleton lineCount={lineCount} />;
  }
  return (
    <Text color="textSecondary">
      {error
        ? describeServiceError(error, serviceName, formatMessage).title
        : formatMessage('containers.log.empty.title')}
    </Text>
  );
}

/** The last lines of the log, live. It opens the whole log. */
export function LogPreview({ service, entry, lineCount }: ContainerProps & { lineCount: number }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const log = useContainerLog(service.id, entry.container, lineCount);

  function openLog(): void {
    router.push({ pathname: '/containers/logs', params: { serviceId: service.id, containerKey: entry.key } });
  }

  return (
    <Section title={formatMessage('containers.log.title')} onPress={openLog}>
      <Pressable accessibilityHint={formatMessage('containers.log.open')} onPress={openLog}>
        <Card>
          <PreviewLines {...log} serviceName={service.name} lineCount={lineCount} />
        </Card>
      </Pressable>
    </Section>
  );
}
