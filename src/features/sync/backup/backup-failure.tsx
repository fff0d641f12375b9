import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

import { describeSyncError } from '../describe-sync-error';

export function BackupFailure({ error }: { error: Error }): ReactNode {
  const { formatMessage } = useI18n();
  const { icon, tone, title, message } = describeSyncError(error, formatMessage);

  return <Banner icon={icon} tone={tone} title={title} message={message} />;
}
