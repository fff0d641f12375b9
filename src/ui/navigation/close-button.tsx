import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from '../components/controls/icon-button';

export function CloseButton({ isOverArtwork = false }: { isOverArtwork?: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();

  return (
    <IconButton
      icon={X}
      label={formatMessage('common.close')}
      variant={isOverArtwork ? 'artwork' : undefined}
      onPress={() => router.back()}
    />
  );
}
