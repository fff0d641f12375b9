import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import { playSelectionHaptic } from '@/ui/haptics';

import type { TerminalSession } from './session/terminal-session';

const ARROWS = [
  { key: 'ArrowUp', icon: ArrowUp },
  { key: 'ArrowDown', icon: ArrowDown },
  { key: 'ArrowLeft', icon: ArrowLeft },
  { key: 'ArrowRight', icon: ArrowRight },
] as const;
const SYMBOLS = '|/-~*$&><;"\'`\\_={}[]'.split('');

interface KeyButtonProps {
  label: string;
  /** Drawn instead of `label`. */
  icon?: IconComponent;
  /** Present only on a sticky key. */
  isActive?: boolean;
  onPress: () => void;
}

function KeyButton({ label, icon, isActive, onPress }: KeyButtonProps): ReactNode {
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      style={[styles.key, isActive && styles.activeKey]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      {icon ? (
        <Icon icon={icon} size={16} color="text" />
      ) : (
        <Text variant="code" color={isActive ? 'onAccent' : 'text'}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

function ModifierKey({ session, name }: { session: TerminalSession; name: 'ctrl' | 'alt' }): ReactNode {
  const { formatMessage } = useI18n();
  const isActive = useStore(session.store, ({ modifiers }) => modifiers[name]);

  return (
    <KeyButton
      label={formatMessage(`terminal.key.${name}`)}
      isActive={isActive}
      onPress={() => session.toggleModifier(name)}
    />
  );
}

/** The keys that a phone's keyboard lacks or hides. */
export function KeyRow({ session, isKeyboardOpen }: { session: TerminalSession; isKeyboardOpen: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const pressKey = (key: string): void => session.postToPage({ type: 'pressKey', key });

  return (
    <View style={styles.row}>
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        <View style={styles.keys}>
          <KeyButton label={formatMessage('terminal.key.Escape')} onPress={() => pressKey('Escape')} />
          <KeyButton label={formatMessage('terminal.key.Tab')} onPress={() => pressKey('Tab')} />
          <ModifierKey session={session} name="ctrl" />
          {ARROWS.map(({ key, icon }) => (
            <KeyButton
              key={key}
              label={formatMessage(`terminal.key.${key}`)}
              icon={icon}
              onPress={() => pressKey(key)}
            />
          ))}
          <ModifierKey session={session} name="alt" />
          {SYMBOLS.map((symbol) => (
            <KeyButton key={symbol} label={symbol} onPress={() => pressKey(symbol)} />
          ))}
          <KeyButton label={formatMessage('terminal.key.Home')} onPress={() => pressKey('Home')} />
          <KeyButton label={formatMessage('terminal.key.End')} onPress={() => pressKey('End')} />
        </View>
      </ScrollView>
      {isKeyboardOpen && (
        <View style={styles.fixedKey}>
          <KeyButton
            label={formatMessage('terminal.hideKeyboard')}
            icon={KeyboardOff}
            onPress={() => session.postToPage({ type: 'hideKeyboard' })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', paddingVertical: theme.spacing.sm },
  keys: { flexDirection: 'row', gap: 6, paddingHorizontal: theme.spacing.lg },
  fixedKey: { paddingHorizontal: theme.spacing.sm },
  key: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: theme.radii.backdrop,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.surface,
  },
  activeKey: { backgroundColor: theme.colors.accent },
}));
