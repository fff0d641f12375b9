import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={formatMessage('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  titles: { flex: 1, gap: 1 },
}));
