import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The parent of controls with the `tab` role. iOS ignores `tab` and `tablist`, and announces tabs only in a `tabbar`. */
export function TabList(props: ViewProps): ReactNode {
  return <View {...props} collapsable={false} accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} />;
}
