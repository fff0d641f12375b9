import type { NavigationViews } from './navigation-views';

/** A phone needs no frames: the native stack draws headers, modals and sheets, and the router reads the safe area. */
export const phoneNavigationViews: NavigationViews = {
  WindowFrame: ({ children }) => children,
  ScreenFrame: ({ children }) => children,
  modalOptions: { presentation: 'modal' },
  sheetOptions: { presentation: 'formSheet' },
  canSetOrientation: true,
};
