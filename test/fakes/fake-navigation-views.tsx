import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { Pressable, Text } from 'react-native';

import { DismissalContext } from '@/ui/navigation/dismissal-context';
import type { NavigationViews, ScreenFrameProps } from '@/ui/navigation/navigation-views';
import { phoneNavigationViews } from '@/ui/navigation/phone-navigation-views';
import { PreviewDialogHost } from '@dev/preview/views/preview-dialog';

function FakeWindowFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <PreviewDialogHost />
    </>
  );
}

function FakeScreenFrame({ options, children }: ScreenFrameProps): ReactNode {
  const { headerShown = true, headerBackVisible = true, headerTitle } = options;
  const hasBackButton = use(DismissalContext) === 'back' && headerShown && headerBackVisible;

  return (
    <>
      {hasBackButton && <Pressable role="button" aria-label="Back" onPress={() => router.back()} />}
      {typeof headerTitle === 'string' && headerTitle !== '' && <Text role="heading">{headerTitle}</Text>}
      {children}
    </>
  );
}

/** The phone's navigation, plus elements for the title and the back button that the native header would draw. */
export const fakeNavigationViews: NavigationViews = {
  ...phoneNavigationViews,
  WindowFrame: FakeWindowFrame,
  ScreenFrame: FakeScreenFrame,
};
