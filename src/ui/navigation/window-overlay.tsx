import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Handles Android's back button. */
  onBackPress: () => void;
  children: ReactNode;
}

/** Draws `children` above every screen, sheet and modal, and hides those from screen readers. */
export function WindowOverlay({ onBackPress, children }: WindowOverlayProps): ReactNode {
  // iOS cannot present a Modal from a view controller that is already presenting one.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBackPress}>
      {children}
    </Modal>
  );
}
