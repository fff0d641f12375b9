import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LayoutSection } from './layout/layout-section';
import { AccentPicker } from './pickers/accent-picker';
import { AppIconPicker } from './pickers/app-icon-picker';
import { LanguagePicker } from './pickers/language-picker';
import { ThemePicker } from './pickers/theme-picker';
import { HomePreview } from './preview/home-preview';

export function AppearanceScreen(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      <ScreenHeader title={formatMessage('settings.appearance')} />
      <ScrollScreen width="full">
        <Columns
          primary={
            <>
              <HomePreview />
              <ThemePicker />
              <AccentPicker />
            </>
          }
          secondary={
            <>
              <AppIconPicker />
              <LayoutSection />
              <LanguagePicker />
            </>
          }
        />
      </ScrollScreen>
    </>
  );
}
