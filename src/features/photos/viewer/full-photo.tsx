import type { Photo } from '@media-control/services/model/photo-library';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Icon } from '@/ui/components/icon';
import { CoverImage } from '@/ui/components/media/cover-image';

/** The grid has cached the thumbnail, which shows until the preview has loaded, and offline. */
export function FullPhoto({ photo }: { photo: Photo }): ReactNode {
  const thumbnailSource = useImageSource(photo.thumbnail);
  const previewSource = useImageSource(photo.preview);

  return (
    <View accessible role="img" aria-label={photo.fileName} style={styles.frame}>
      <CoverImage source={thumbnailSource} contentFit="contain" fallback={<MissingImageIcon />} />
      <CoverImage source={previewSource} contentFit="contain" allowDownscaling={false} fallback={null} />
    </View>
  );
}

export function PendingPhoto({ hasFailed }: { hasFailed: boolean }): ReactNode {
  return <View style={styles.frame}>{hasFailed ? <MissingImageIcon /> : <Spinner color="onArtworkSecondary" />}</View>;
}

function MissingImageIcon(): ReactNode {
  return <Icon icon={ImageOff} size={40} strokeWidth={1.5} color="onArtworkSecondary" />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
