import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { useViewerChoices } from './use-viewer-choices';
import { ViewerPicker } from './viewer-picker';

interface HomeHeaderProps {
  hasSpotlight: boolean;
  /** The spotlight's artwork has scrolled out from under the header. */
  isScrolled: boolean;
}

export function HomeHeader({ hasSpotlight, isScrolled }: HomeHeaderProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const viewerChoices = useViewerChoices();

  const variant = hasSpotlight && !isScrolled ? 'artwork' : 'surface';
  const isPickerLeading = hasSpotlight && !isWide;
  const viewerPicker = <ViewerPicker choices={viewerChoices} variant={variant} />;

  return (
    <ScreenHeader
      title={formatMessage('shell.home')}
      variant={hasSpotlight ? 'overlay' : 'topLevel'}
      isOpaque={isScrolled}
      leading={isPickerLeading && viewerPicker}
      trailing={
        <>
          {!isPickerLeading && viewerPicker}
          {!isWide && (
            <IconButton
              icon={Settings}
              label={formatMessage('shell.settings')}
              variant={variant}
              onPress={() => router.push('/settings')}
            />
          )}
        </>
      }
    />
  );
}
