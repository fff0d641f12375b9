import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { Pressable } from '../controls/pressable';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import { Icon } from '../icon';
import { Text } from '../text';

export interface SectionHeaderProps {
  title: string;
  /** `large` is for a shelf or a part of a screen; `small` is for a card. */
  size?: 'large' | 'small';
  /** Secondary text at the trailing edge. */
  detail?: string;
  action?: TextButtonProps;
  /** Adds a chevron and makes the title open the whole section. */
  onPress?: () => void;
}

export function SectionHeader({ title, size = 'small', detail, action, onPress }: SectionHeaderProps): ReactNode {
  const { formatMessage } = useI18n();
  const heading = (
    <Text role="heading" variant={size === 'large' ? 'heading' : 'headline'} style={styles.title}>
      {title}
    </Text>
  );

  return (
    <View style={[styles.header, size === 'small' && styles.small]}>
      {onPress ? (
        <Pressable accessibilityHint={formatMessage('common.seeAll')} onPress={() => onPress()} style={styles.link}>
          {heading}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Pressable>
      ) : (
        heading
      )}
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
  small: { paddingHorizontal: theme.spacing.xs },
  title: { flexShrink: 1 },
  // The negative margin keeps the touch target from adding to the header's height.
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: theme.spacing.xxs,
    marginVertical: -theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
}));
