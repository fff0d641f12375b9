import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getCatalogMessages } from '@/i18n/catalog';
import { I18nProvider } from '@/i18n/i18n-provider';
import { NativeViewsContext } from '@/ui/native-views/native-views';
import { phoneViews } from '@/ui/native-views/phone-views';

import { fakeNativeViews } from './fakes/fake-native-views';

const nativeViews = { ...phoneViews, Menu: fakeNativeViews.Menu };

export function ComponentProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <NativeViewsContext value={nativeViews}>
        <I18nProvider locale="en" getMessages={getCatalogMessages}>
          {children}
        </I18nProvider>
      </NativeViewsContext>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs neither the router nor the app's runtime. */
export function renderComponent(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: ComponentProviders });
}
