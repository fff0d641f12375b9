import type { NativeStackNavigationOptions } from 'expo-router';
import { type ComponentType, createContext, type ReactNode, use } from 'react';

export interface ScreenFrameProps {
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

/** The parts of navigation that the operating system draws. Each entry point provides an implementation. */
export interface NavigationViews {
  /** Wraps the root navigator. */
  WindowFrame: ComponentType<{ children: ReactNode }>;
  /** Wraps every screen of a stack. */
  ScreenFrame: ComponentType<ScreenFrameProps>;
  /** Replaces the stack's own header. */
  renderHeader?: NativeStackNavigationOptions['header'];
  modalOptions: NativeStackNavigationOptions;
  sheetOptions: NativeStackNavigationOptions;
  /** Whether a screen's `orientation` option rotates the window. */
  canSetOrientation: boolean;
}

export const NavigationViewsContext = createContext<NavigationViews | undefined>(undefined);

export function useNavigationViews(): NavigationViews {
  const navigationViews = use(NavigationViewsContext);
  if (navigationViews === undefined) {
    throw new Error('useNavigationViews requires a NavigationViewsContext provider');
  }
  return navigationViews;
}
