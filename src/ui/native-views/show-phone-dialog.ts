import { Alert } from 'react-native';

import type { DialogOptions } from './native-views';

export function showPhoneDialog<Id extends string>({
  title,
  message,
  actions,
}: DialogOptions<Id>): Promise<Id | undefined> {
  return new Promise((resolve) => {
    const buttons = actions.map(({ id, label, style }) => ({ text: label, style, onPress: () => resolve(id) }));
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(undefined) });
  });
}
