import { useRouter } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { confirmHomeNetwork } from '@/connections/service-actions';
import { useRole } from '@/connections/use-role';
import { describeServiceError, type ErrorDescription } from '@/features/service-state/describe-service-error';
import { adaptRemedyToRole, getRemedyHref } from '@/features/service-state/remedies';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { Button } from '@/ui/components/controls/button';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import { CloseButton } from '@/ui/navigation/close-button';
import { artworkToneColorNames } from '@/ui/theme/themes';

import { usePlaybackSession, usePlaybackState } from './session-context';
import { usePlayerLayout } from './use-player-layout';

export function PlaybackFailure(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const role = useRole();
  const { margins } = usePlayerLayout();
  const { runtime, service, retryPlayback } = usePlaybackSession();
  const error = usePlaybackState((state) => state.error);

  const { icon, tone, title, message, remedy }: ErrorDescription = error
    ? adaptRemedyToRole(describeServiceError(error, service.name, formatMessage), role, service, formatMessage)
    : {
        icon: VideoOff,
        tone: 'warning',
        remedy: 'retry',
        title: formatMessage('player.failed.title'),
        message: formatMessage('player.failed.message', { service: service.name }),
      };
  useLiveAnnouncement(title);

  function applyRemedy(): void {
    if (remedy === 'retry') {
      runtime.connections.getConnection(service.id).requestCheck();
      retryPlayback();
    } else if (remedy === 'confirmNetwork') {
      confirmHomeNetwork(runtime, service.profileId).catch(showStorageError);
    } else {
      router.replace(getRemedyHref(remedy, service));
    }
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={28} color={artworkToneColorNames[tone]} />
        </View>
        <View role="alert" style={styles.text}>
          <Text role="heading" variant="heading" color="onArtwork" align="center">
            {title}
          </Text>
          <Text variant="paragraph" color="onArtworkSecondary" align="center">
            {message}
          </Text>
        </View>
        <Button
          variant="artworkPrimary"
          label={formatMessage(`remedy.${remedy}`)}
          onPress={applyRemedy}
          style={styles.button}
        />
      </ScrollView>
      <View style={[styles.closeButton, { top: margins.top, left: margins.left }]}>
        <CloseButton isOverArtwork />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: theme.spacing.xl },
  iconCircle: { padding: 18, borderRadius: theme.radii.pill, backgroundColor: theme.colors.artworkBorder },
  text: { maxWidth: 380, gap: theme.spacing.sm },
  button: { minWidth: 200 },
  closeButton: { position: 'absolute' },
}));
