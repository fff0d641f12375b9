import { type NativeStackHeaderItem, type NativeStackNavigationOptions, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, use } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Theme } from '../theme/themes';
import { useIsNarrow } from '../theme/use-is-narrow';
import { useIsWide } from '../theme/use-is-wide';
import { getAndroidTitleFont } from './android-title-font';
import { CloseButton } from './close-button';
import { DismissalContext } from './dismissal-context';
import { HeaderCaption, HeaderTitle } from './header-title';
import { IsInTabContext } from './navigation-metrics';

interface ScreenHeaderProps {
  title: string;
  /** A native large title has no subtitle, so a wide screen shows it before `trailing`, and a phone's tab omits it. */
  subtitle?: string;
  /**
   * `topLevel` has a large title and no back button while the tab bar or the sidebar leads to the screen.
   * `overlay` floats over content that starts at the top of the window.
   */
  variant?: 'standard' | 'topLevel' | 'overlay';
  /** Gives an `overlay` header its background and title, once the artwork has scrolled away. */
  isOpaque?: boolean;
  /** Replaces the back or close button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function createTitleOptions(title: string, subtitle: string | undefined): NativeStackNavigationOptions {
  return {
    title,
    headerLargeTitleEnabled: false,
    headerTitleAlign: 'center',
    headerTitle: subtitle === undefined ? title : () => <HeaderTitle title={title} subtitle={subtitle} />,
  };
}

function createLargeTitleOptions(title: string, { typography, colors }: Theme): NativeStackNavigationOptions {
  return {
    title,
    headerLargeTitleEnabled: true,
    headerLargeTitleStyle: { ...typography.largeTitle, color: colors.text },
    headerTitleAlign: 'left',
    headerTitle: title,
  };
}

function renderButtons(buttons: ReactNode): ReactElement | undefined {
  return buttons ? <View style={styles.buttons}>{buttons}</View> : undefined;
}

// From iOS 26 the bar draws glass behind headerLeft and headerRight, around our buttons' own background.
function createHeaderItems(element: ReactElement | undefined): NativeStackHeaderItem[] {
  return element === undefined ? [] : [{ type: 'custom', element, hidesSharedBackground: true }];
}

function createButtonOptions(leading: ReactNode, trailing: ReactNode): NativeStackNavigationOptions {
  return {
    headerLeft: () => renderButtons(leading),
    headerRight: () => renderButtons(trailing),
    unstable_headerLeftItems: () => createHeaderItems(renderButtons(leading)),
    unstable_headerRightItems: () => createHeaderItems(renderButtons(trailing)),
  };
}

/** Configures the native header of the current screen. The first screen of a modal gets a close button. */
export function ScreenHeader({
  title,
  subtitle,
  variant = 'standard',
  isOpaque = false,
  leading,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { theme } = useUnistyles();
  const dismissal = use(DismissalContext);
  const isFocused = useIsFocused();
  const isInTab = use(IsInTabContext);
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();

  const hasLargeTitle = variant === 'topLevel' && (isInTab || isWide);
  const barTitleFont =
    Platform.OS === 'android' ? getAndroidTitleFont({ hasLargeTitle, isNarrow, fontScale }) : theme.typography.headline;
  const isOverlay = variant === 'overlay';
  const isOverArtwork = isOverlay && !isOpaque;
  const closeButton = dismissal === 'close' && <CloseButton isOverArtwork={isOverArtwork} />;
  const trailingItems =
    hasLargeTitle && isWide && subtitle !== undefined ? (
      <>
        <HeaderCaption text={subtitle} />
        {trailing}
      </>
    ) : (
      trailing
    );

  // Options are merged into the previous ones, so `undefined` is what restores a platform default.
  const options: NativeStackNavigationOptions = {
    ...(hasLargeTitle ? createLargeTitleOptions(title, theme) : createTitleOptions(title, subtitle)),
    ...(isOverArtwork && { headerTitle: '' }),
    ...createButtonOptions(leading ?? closeButton, trailingItems),
    headerTitleStyle: { ...barTitleFont, color: theme.colors.text },
    headerBackVisible: hasLargeTitle ? false : undefined,
    headerTintColor: isOverArtwork ? theme.colors.onArtwork : theme.colors.text,
    headerUserInterfaceStyle: isOverArtwork ? 'dark' : undefined,
    headerTransparent: isOverlay ? true : undefined,
    headerStyle: isOverlay && isOpaque ? { backgroundColor: theme.colors.background } : undefined,
  };

  return (
    <>
      <Stack.Screen options={options} />
      {isOverArtwork && isFocused && !isWide && <StatusBar style="light" />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
