import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

export default function OnboardingScreen(): ReactNode {
  return <Text variant="largeTitle">{useI18n().formatMessage('shell.appName')}</Text>;
}
