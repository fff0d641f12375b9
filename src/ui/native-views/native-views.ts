import type { ImageProps } from 'expo-image';
import { type ComponentType, createContext, type ReactNode, use } from 'react';

import type { ThemePreference } from '../theme/themes';

export interface MenuItem {
  label: string;
  /** Set on every item of a choice; the selected ones show a check mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

export interface MenuProps {
  /** The accessible name of the trigger. */
  label: string;
  items: readonly MenuItem[];
  /** The trigger's content. The menu handles the press, so it must not contain a pressable. */
  children: ReactNode;
}

export interface DialogAction<Id extends string> {
  id: Id;
  label: string;
  style?: 'default' | 'cancel' | 'destructive';
}

export interface DialogOptions<Id extends string> {
  title: string;
  message?: string;
  /** The cancel action first and the main action last. Android shows at most three. */
  actions:
    | readonly [DialogAction<Id>]
    | readonly [DialogAction<Id>, DialogAction<Id>]
    | readonly [DialogAction<Id>, DialogAction<Id>, DialogAction<Id>];
}

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** `HH:mm` */
  value: string;
  onChange: (value: string) => void;
}

/** The views that the operating system draws. Each entry point provides an implementation. */
export interface NativeViews {
  Menu: ComponentType<MenuProps>;
  Switch: ComponentType<SwitchProps>;
  TimePicker: ComponentType<TimePickerProps>;
  Image: ComponentType<ImageProps>;
  /** Resolves to the `id` of the chosen action, or to `undefined` if the dialog is dismissed. */
  showDialog: <Id extends string>(options: DialogOptions<Id>) => Promise<Id | undefined>;
  /** Makes system menus, dialogs and the keyboard light or dark to match `preference`. */
  setAppearance: (preference: ThemePreference) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
}

export const NativeViewsContext = createContext<NativeViews | undefined>(undefined);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (nativeViews === undefined) {
    throw new Error('useNativeViews requires a NativeViewsContext provider');
  }
  return nativeViews;
}
