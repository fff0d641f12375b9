import type { Dependencies } from '@/dependencies';
import { getCatalogMessages } from '@/i18n/catalog';
import type { NativeViews } from '@/ui/native-views/native-views';
import type { NavigationViews } from '@/ui/navigation/navigation-views';

import { PreviewScreenFrame } from './navigation/preview-screen-frame';
import { PreviewWindowFrame } from './navigation/preview-window-frame';
import { createPreviewPlatform } from './platform/create-preview-platform';
import { seedProfile } from './seed-profile';
import { showPreviewDialog } from './views/preview-dialog';
import { PreviewImage } from './views/preview-image';
import { PreviewMenu } from './views/preview-menu';
import { PreviewSwitch } from './views/preview-switch';
import { PreviewTimePicker } from './views/preview-time-picker';

const COLOR_SCHEMES = { system: 'light dark', light: 'light', dark: 'dark', black: 'dark' } as const;

const nativeViews: NativeViews = {
  Menu: PreviewMenu,
  Switch: PreviewSwitch,
  TimePicker: PreviewTimePicker,
  Image: PreviewImage,
  showDialog: showPreviewDialog,
  setAppearance: (preference) => {
    document.documentElement.style.colorScheme = COLOR_SCHEMES[preference];
  },
  // A browser cannot detect a screen reader.
  isScreenReaderEnabled: async () => false,
};

// In a browser, only a transparent modal leaves the screen below it visible. PreviewScreenFrame draws the rest.
const transparentOptions = { presentation: 'transparentModal', contentStyle: undefined } as const;

const navigationViews: NavigationViews = {
  WindowFrame: PreviewWindowFrame,
  ScreenFrame: PreviewScreenFrame,
  renderHeader: () => null,
  modalOptions: transparentOptions,
  sheetOptions: transparentOptions,
  canSetOrientation: false,
};

export async function createPreviewDependencies(): Promise<Dependencies> {
  const searchParameters = new URLSearchParams(location.search);
  const platform = await createPreviewPlatform(searchParameters.get('tier') === 'free' ? 'free' : 'pro');
  const seed = searchParameters.get('seed');
  if (seed !== null) {
    await seedProfile(platform, seed);
  }
  return { ...platform, getMessages: getCatalogMessages, nativeViews, navigationViews };
}
