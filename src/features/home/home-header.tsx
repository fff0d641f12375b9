import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useRole } from '@/connections/use-role';
import { AlertBell } from '@/features/alerts/inbox/alert-bell';
import { FAMILY_MODE_DESTINATION, SETTINGS_DESTINATION } from '@/features/shell/destinations';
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
  const isOwner = useRole() === 'owner';
  const viewerChoices = useViewerChoices();

  const destination = isOwner ? SETTINGS_DESTINATION : FAMILY_MODE_DESTINATION;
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
          {isOwner && <AlertBell variant={variant} />}
          {!isWide && (
            <IconButton
              icon={destination.icon}
              label={formatMessage(destination.labelId)}
              variant={variant}
              onPress={() => router.push(destination.href)}
            />
          )}
        </>
      }
    />
  );
}
