import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/themes';
import { LARGE_TEXT_FONT_SCALE } from '../../theme/use-font-scale';
import { Pressable } from '../controls/pressable';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleIcon?: IconComponent;
  subtitleColor?: ColorName;
  /** Secondary text at the trailing edge. */
  value?: string;
  leading?: ReactNode;
  /** Static content at the trailing edge, such as a Badge. */
  trailing?: ReactNode;
  /** A control at the trailing edge. It is outside the row's pressable, so a screen reader can reach it. */
  control?: ReactNode;
  /** `value` and `trailing` wrap below the titles when less than this width would remain. */
  minTitleWidth?: number;
  /** Defaults to `true` for a row with `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleIcon,
  subtitleColor = 'textSecondary',
  value,
  leading,
  trailing,
  control,
  minTitleWidth = MIN_TITLE_WIDTH,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasControl = Boolean(control);
  const contentStyle = [styles.content, hasControl && styles.contentBesideControl];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.titles(minTitleWidth)}>
          <Text variant={subtitle === undefined ? 'bodyLarge' : 'headline'} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <View style={styles.subtitleLine}>
              {subtitleIcon && (
                <View style={styles.subtitleIcon}>
                  <Icon icon={subtitleIcon} size={14} color={subtitleColor} />
                </View>
              )}
              <Text variant="caption" color={subtitleColor} style={styles.subtitle}>
                {subtitle}
              </Text>
            </View>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {(hasChevron ?? onPress !== undefined) && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          {...accessibilityProps}
          feedback={hasControl ? 'opacity' : 'highlight'}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {hasControl && <View style={styles.control}>{control}</View>}
    </View>
  );
}

// value, trailing and control wrap below the titles when less than this width would remain.
const MIN_TITLE_WIDTH = 104;

const styles = StyleSheet.create((theme, runtime) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TITLE_WIDTH * runtime.fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.row,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  contentBesideControl: { paddingRight: theme.spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.xs,
  },
  titles: (minWidth: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * runtime.fontScale }),
  subtitleLine: { flexDirection: 'row', gap: 6 },
  subtitleIcon: { height: theme.typography.caption.lineHeight * runtime.fontScale, justifyContent: 'center' },
  subtitle: { flex: 1, minWidth: 0 },
  value: { flexShrink: 1 },
  control: {
    paddingRight: theme.spacing.lg,
    paddingVertical: runtime.fontScale > LARGE_TEXT_FONT_SCALE ? theme.spacing.sm : 0,
  },
}));
