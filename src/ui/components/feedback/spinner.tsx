import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import type { ColorName } from '../../theme/themes';

export function Spinner({ color = 'textSecondary' }: { color?: ColorName }): ReactNode {
  const { colors } = useUnistyles().theme;
  const { formatMessage } = useI18n();

  return <ActivityIndicator aria-label={formatMessage('common.loading')} color={colors[color]} />;
}
