import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { useNowMs } from '@/ui/use-now-ms';

import { describeContent } from '../entries/describe-entry';
import type { DownloadEntry } from '../entries/download-entry';
import type { DownloadFilter } from './list-items';

interface EmptySectionProps {
  filter: DownloadFilter;
  lastFinishedEntry?: DownloadEntry;
}

export function EmptySection({ filter, lastFinishedEntry }: EmptySectionProps): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const nowMs = useNowMs();
  const { formatMessage, formatAge } = i18n;
  const title = formatMessage(`downloads.empty.${filter}.title`);
  const message = formatMessage(`downloads.empty.${filter}.message`);

  if (filter !== 'active') {
    return <StateMessage layout="card" icon={filter === 'seeding' ? Upload : Clock} title={title} message={message} />;
  }

  const completedAtMs = lastFinishedEntry?.download?.completedAtMs;
  const lastFinishedMessage =
    lastFinishedEntry && completedAtMs !== undefined
      ? formatMessage('downloads.empty.lastFinished', {
          name: describeContent(lastFinishedEntry, i18n).name,
          age: formatAge(completedAtMs, nowMs),
        })
      : undefined;
  return (
    <StateMessage
      layout="card"
      icon={Check}
      tone="success"
      title={title}
      message={lastFinishedMessage ?? message}
      action={{ label: formatMessage('downloads.empty.discover'), onPress: () => router.navigate('/discover') }}
    />
  );
}
