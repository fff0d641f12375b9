import { type NativeStackNavigationOptions, useNavigation } from 'expo-router';
import Cast from 'lucide-react-native/icons/cast';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton, type IconButtonProps } from '@/ui/components/controls/icon-button';
import { useNativeViews } from '@/ui/native-views/native-views';
import { CloseButton } from '@/ui/navigation/close-button';
import { useNavigationViews } from '@/ui/navigation/navigation-views';

import { selectCastBlock } from '../session/cast-block';
import { hasLocalPicture } from '../session/playback-state';
import { usePlaybackSession, usePlaybackState } from '../session-context';
import { usePlayerLayout } from '../use-player-layout';
import { ItemTitle } from './item-title';

export function TopBar(): ReactNode {
  const { formatMessage } = useI18n();
  const { isWide } = usePlayerLayout();
  const { playNextItem } = usePlaybackSession();
  const hasNextItem = usePlaybackState(({ nextItem }) => nextItem !== undefined);

  return (
    <View style={styles.bar}>
      <CloseButton isOverArtwork />
      {isWide && (
        <View style={styles.title}>
          <ItemTitle />
        </View>
      )}
      <View style={styles.buttonGroup}>
        {hasNextItem && (
          <GroupButton icon={SkipForward} label={formatMessage('player.nextEpisode')} onPress={playNextItem} />
        )}
        <PictureInPictureButton />
        <ReceiverButtons />
        <RotateButton />
      </View>
    </View>
  );
}

function GroupButton(props: IconButtonProps): ReactNode {
  return <IconButton variant="plain" color="onArtwork" {...props} />;
}

/** A dialog, because a toast would appear beneath the full-screen modal. */
function useShowNotice(): (title: string, message: string) => void {
  const { formatMessage } = useI18n();
  const { showDialog } = useNativeViews();
  return (title, message) =>
    void showDialog({ title, message, actions: [{ id: 'ok', label: formatMessage('common.ok') }] });
}

function PictureInPictureButton(): ReactNode {
  const { formatMessage } = useI18n();
  const showNotice = useShowNotice();
  const { startPictureInPicture } = usePlaybackSession().players.videoPlayer;
  const hasPicture = usePlaybackState(hasLocalPicture);
  const label = formatMessage('player.pictureInPicture');

  if (!startPictureInPicture) {
    return null;
  }
  return (
    <GroupButton
      icon={PictureInPicture2}
      label={label}
      isDisabled={!hasPicture}
      onPress={() =>
        void startPictureInPicture().catch(() => showNotice(label, formatMessage('player.pictureInPicture.failed')))
      }
    />
  );
}

function ReceiverButtons(): ReactNode {
  const { formatMessage } = useI18n();
  const showNotice = useShowNotice();
  const { colors, sizes } = useUnistyles().theme;
  const { service, players } = usePlaybackSession();
  const { videoPlayer, castSender } = players;
  const outputKind = usePlaybackState(({ output }) => output.kind);
  const castBlock = useRuntimeState((state) =>
    outputKind === 'device' ? selectCastBlock(state, service.id) : undefined,
  );
  const isAirPlayAllowed = castBlock === undefined || castBlock === 'bundledVideo';

  return (
    <>
      {videoPlayer.AirPlayButton && isAirPlayAllowed && outputKind !== 'chromecast' && (
        <videoPlayer.AirPlayButton
          label={formatMessage('player.airPlay')}
          color={colors.onArtwork}
          size={sizes.touchTarget}
        />
      )}
      {castSender && castBlock === undefined && (
        <castSender.Button
          label={formatMessage('player.cast')}
          color={outputKind === 'chromecast' ? colors.artworkAccent : colors.onArtwork}
          size={sizes.touchTarget}
        />
      )}
      {castSender && castBlock !== undefined && (
        <GroupButton
          icon={Cast}
          label={formatMessage('player.cast')}
          onPress={() =>
            showNotice(
              formatMessage('player.castBlock.title'),
              formatMessage(`player.castBlock.${castBlock}`, { service: service.name }),
            )
          }
        />
      )}
    </>
  );
}

/** The screen follows the device until this is pressed. Tablets ignore an app's choice of orientation. */
function RotateButton(): ReactNode {
  const { formatMessage } = useI18n();
  const navigation = useNavigation();
  const { canSetOrientation } = useNavigationViews();
  const { isLandscape, isLarge } = usePlayerLayout();

  if (isLarge || !canSetOrientation) {
    return null;
  }
  return (
    <GroupButton
      icon={isLandscape ? Minimize2 : Maximize2}
      label={formatMessage('player.rotate')}
      onPress={() =>
        navigation.setOptions({
          orientation: isLandscape ? 'portrait_up' : 'landscape',
        } satisfies NativeStackNavigationOptions)
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flex: 1, paddingHorizontal: theme.spacing.lg },
  buttonGroup: {
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.xs,
    borderWidth: 1,
    borderColor: theme.colors.artworkBorder,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.artworkControl,
  },
}));
