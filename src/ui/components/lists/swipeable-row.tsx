import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import type { MenuItem } from '../../native-views/native-views';
import { type Tone, toneColorNames } from '../../theme/themes';
import { Pressable } from '../controls/pressable';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';

/** Also a MenuItem, so one array serves the swipe and the row's visible menu. */
export interface SwipeAction extends MenuItem {
  icon: IconComponent;
  tone: Tone;
}

type AccessibilityActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeableRowProps {
  actions: readonly SwipeAction[];
  /** The item's id in a list that recycles rows. The row closes when it changes. */
  recyclingKey?: string;
  /** Spread the argument on the row's accessible element: a screen reader cannot swipe. */
  children: (accessibilityProps: AccessibilityActionProps) => ReactNode;
}

export function SwipeableRow({ actions, recyclingKey, children }: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const enabledActions = actions.filter((action) => !action.isDisabled);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [recyclingKey]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={enabledActions.length > 0}
      enableTrackpadTwoFingerGesture
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <SwipeButtons actions={enabledActions} onClose={swipeable.close} />
      )}
    >
      <View style={styles.content}>
        {children({
          accessibilityActions: enabledActions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            enabledActions.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
        })}
      </View>
    </ReanimatedSwipeable>
  );
}

function SwipeButtons({ actions, onClose }: { actions: readonly SwipeAction[]; onClose: () => void }): ReactNode {
  function selectAction(action: SwipeAction): void {
    onClose();
    action.onSelect();
  }

  return (
    <View aria-hidden style={styles.buttons}>
      {actions.map((action) => (
        <Pressable
          key={action.label}
          tabIndex={-1}
          onPress={() => selectAction(action)}
          style={styles.button(action.tone)}
        >
          <Icon icon={action.icon} color={toneColorNames[action.tone]} />
          <Text variant="footnoteStrong" color={toneColorNames[action.tone]}>
            {action.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { backgroundColor: theme.colors.surface },
  buttons: { flexDirection: 'row' },
  button: (tone: Tone) => ({
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    minWidth: 80,
    paddingHorizontal: theme.spacing.md,
    backgroundColor: theme.tints[tone],
  }),
}));
