import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { parsePlayerLink, type PlayerLink } from '@/features/titles/player-link';

import { PlayerControls } from './controls/player-controls';
import { PlaybackFailure } from './playback-failure';
import { PlayerBackdrop } from './player-backdrop';
import { PlaybackSessionContext, usePlaybackState } from './session-context';
import { useStartSession } from './use-start-session';
import { VideoFrame } from './video-frame';

export function PlayerScreen(): ReactNode {
  const link = parsePlayerLink(useLocalSearchParams());
  const service = useService(link?.serviceId);

  return link && service ? (
    <Player key={link.serviceId + link.itemId} service={service} link={link} />
  ) : (
    <Redirect href="/" />
  );
}

function Player({ service, link }: { service: Service; link: PlayerLink }): ReactNode {
  const session = useStartSession(service, link);

  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <PlaybackSessionContext value={session}>{session && <SessionView />}</PlaybackSessionContext>
    </View>
  );
}

function SessionView(): ReactNode {
  const [videoInset, setVideoInset] = useState(0);
  const hasFailed = usePlaybackState(({ phase }) => phase === 'failed');

  return (
    <>
      <VideoFrame bottomInset={videoInset} />
      <PlayerBackdrop />
      {hasFailed ? <PlaybackFailure /> : <PlayerControls onVideoInsetChange={setVideoInset} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.videoBackground },
}));
