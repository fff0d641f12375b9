import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** For a changed selection, such as a chip or a segment. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
