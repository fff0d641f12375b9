import { millisecondsInMinute } from 'date-fns/constants';

import { formatPreciseTimestamp } from '../http/date-formats';
import type { Resource } from '../http/responses';
import type { PlaybackSession, StackState, User } from '../state/stack-state';
import { hasFile } from '../state/title';
import { formatId, SERVER_ID } from './ids';
import { serialiseItem } from './item-resources';
import { createVideoItem } from './items';
import { getRuntimeTicks } from './media-source-resource';

const NOW_PLAYING_FIELDS = ['DateCreated', 'Genres', 'MediaStreams', 'Overview', 'Path', 'ProviderIds', 'Taglines'];

const TRANSCODING_INFO = {
  Container: 'ts',
  VideoCodec: 'h264',
  AudioCodec: 'aac',
  IsVideoDirect: false,
  IsAudioDirect: false,
  Bitrate: 4_000_000,
  Width: 1280,
  Height: 720,
  AudioChannels: 2,
  TranscodeReasons: ['ContainerBitrateExceedsLimit'],
};

export function serialiseUser(user: User): Resource {
  return {
    Id: formatId('user', user.id),
    ServerId: SERVER_ID,
    Name: user.name,
    Policy: user.jellyfinPolicy ?? {
      IsAdministrator: user.isAdmin,
      IsDisabled: false,
      IsHidden: false,
      EnableRemoteAccess: true,
      AuthenticationProviderId: 'Jellyfin.Server.Implementations.Users.DefaultAuthenticationProvider',
      PasswordResetProviderId: 'Jellyfin.Server.Implementations.Users.DefaultPasswordResetProvider',
    },
  };
}

/** Playback repeats at the end of the video, so the session never ends. */
export function serialiseSession(state: StackState, session: PlaybackSession): Resource {
  const { user, video, isTranscoding } = session;
  const elapsedMinutes = (state.nowMs - state.startedAtMs) / millisecondsInMinute;
  const progress = (session.initialProgress + elapsedMinutes / video.title.runtimeMinutes) % 1;
  return {
    Id: formatId('session', user.id),
    ServerId: SERVER_ID,
    UserId: formatId('user', user.id),
    UserName: user.name,
    Client: session.client,
    DeviceName: session.deviceName,
    DeviceId: `device-${user.id}`,
    IsActive: true,
    LastActivityDate: formatPreciseTimestamp(state.nowMs),
    NowPlayingItem: hasFile(video) ? serialiseItem(createVideoItem(video), NOW_PLAYING_FIELDS) : undefined,
    TranscodingInfo: isTranscoding ? TRANSCODING_INFO : undefined,
    PlayState: {
      PositionTicks: Math.round(progress * getRuntimeTicks(video.title)),
      PlayMethod: isTranscoding ? 'Transcode' : 'DirectPlay',
      MediaSourceId: formatId('video', video.id),
      CanSeek: true,
      IsPaused: false,
      IsMuted: false,
    },
  };
}
