import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { FailureView } from './failure-view';

export function NotFoundScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();

  function openHome(): void {
    router.dismissTo('/');
  }

  return (
    <FailureView
      icon={Unlink}
      title={formatMessage('shell.notFound.title')}
      message={formatMessage('shell.notFound.message')}
      action={{ label: formatMessage('shell.notFound.action'), onPress: openHome }}
    />
  );
}
