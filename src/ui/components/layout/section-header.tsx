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

  return (
    <View style={[styles.header, size === 'small' && styles.small]}>
      <View style={styles.titleArea}>
        {/* VoiceOver's list of headings omits one that is inside a button, so the button lies behind it. */}
        {onPress && (
          <Pressable
            aria-label={title}
            accessibilityHint={formatMessage('common.seeAll')}
            feedback="highlight"
            onPress={() => onPress()}
            style={styles.link}
          />
        )}
        <View style={styles.titleLine}>
          <Text role="heading" variant={size === 'large' ? 'heading' : 'headline'} style={styles.title}>
            {title}
          </Text>
          {onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
        </View>
      </View>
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
  titleArea: { flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xxs, pointerEvents: 'none' },
  link: {
    position: 'absolute',
    top: -theme.spacing.md,
    bottom: -theme.spacing.md,
    left: -theme.spacing.sm,
    right: -theme.spacing.sm,
    borderRadius: theme.radii.backdrop,
  },
}));
