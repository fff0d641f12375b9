import type { Photo } from '@media-control/services/model/photo-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';
import { CloseButton } from '@/ui/navigation/close-button';

export function ViewerBar({ photo }: { photo: Photo | undefined }): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <CloseButton isOverArtwork />
        {photo && (
          <View style={styles.caption}>
            <Text role="heading" variant="headline" color="onArtwork">
              {formatCalendarDate(photo.takenOn, 'full')}
            </Text>
            <Text variant="caption" color="onArtworkSecondary" numberOfLines={1}>
              {joinDetails([photo.city, photo.isVideo ? formatMessage('photos.videoStill') : photo.fileName])}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: theme.colors.artworkBadge },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  caption: { flex: 1 },
}));
