import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { useIsWide } from '@/ui/theme/use-is-wide';

/** The terminal is a tab without a tab bar, so no stack draws a back button for it. */
export function BackButton(): ReactNode {
  const router = useRouter();
  const isWide = useIsWide();
  const { formatMessage } = useI18n();

  function leaveTerminal(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/command');
    }
  }

  return !isWide && <IconButton icon={ChevronLeft} label={formatMessage('common.back')} onPress={leaveTerminal} />;
}
