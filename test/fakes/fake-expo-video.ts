/** A replacement for the `expo-video` module, for `jest.mock`. */
import { EventEmitter } from 'node:events';

import { invariant } from 'es-toolkit/util/invariant';
import type { AudioTrack, SubtitleTrack, VideoPlayerEvents, VideoPlayerStatus, VideoSource } from 'expo-video';
import { type Ref, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

const TRACKS = [
  { id: '1', language: 'en', label: 'English' },
  { id: '2', language: 'fr', label: 'French' },
];

class FakeExpoPlayer {
  source: VideoSource = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  currentTime = 0;
  audioTrack: AudioTrack | null = null;
  subtitleTrack: SubtitleTrack | null = null;
  availableAudioTracks: AudioTrack[] = [];
  availableSubtitleTracks: SubtitleTrack[] = [];
  private rate = 1;
  private readonly emitter = new EventEmitter();

  release = jest.fn();

  replaceAsync = jest.fn(async (source: VideoSource) => {
    this.source = source;
    this.status = 'loading';
    this.currentTime = 0;
    this.availableAudioTracks = [];
    this.availableSubtitleTracks = [];
  });

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    // AVPlayer plays whenever its rate is not zero.
    this.playing ||= Platform.OS === 'ios';
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener<Name extends keyof VideoPlayerEvents>(name: Name, listener: VideoPlayerEvents[Name]) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  /** The source has English and French audio and subtitle tracks. */
  finishLoading() {
    const tracks = { availableAudioTracks: TRACKS, availableSubtitleTracks: TRACKS };
    Object.assign(this, tracks, { audioTrack: TRACKS[0] });
    this.setStatus('readyToPlay');
    this.emitEvent('sourceLoad', { videoSource: this.source, duration: 60, availableVideoTracks: [], ...tracks });
  }

  failPlayback() {
    this.setStatus('error');
  }

  playUntil(currentTime: number) {
    this.currentTime = currentTime;
    this.emitEvent('timeUpdate', {
      currentTime,
      bufferedPosition: currentTime,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
    });
  }

  private setStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.emitEvent('statusChange', { status });
  }

  private emitEvent<Name extends keyof VideoPlayerEvents>(name: Name, ...payload: Parameters<VideoPlayerEvents[Name]>) {
    this.emitter.emit(name, ...payload);
  }
}

let latestPlayer: FakeExpoPlayer | undefined;

export function createVideoPlayer() {
  latestPlayer = new FakeExpoPlayer();
  return latestPlayer;
}

export function getExpoPlayer() {
  invariant(latestPlayer, 'createVideoPlayer has not been called');
  return latestPlayer;
}

export const isPictureInPictureSupported = () => true;
export const startPictureInPicture = jest.fn();
export const VideoAirPlayButton = () => null;

export function VideoView({ ref }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ startPictureInPicture }));
  return null;
}
