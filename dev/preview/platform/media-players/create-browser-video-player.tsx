import { noop } from 'es-toolkit/function/noop';
import Hls from 'hls.js';

import type { MediaRequest, VideoPlayer } from '@/platform/media-players/media-players';
import { createPlayerEmitter } from '@/platform/media-players/player-emitter';
import { isSameLanguage } from '@/platform/media-players/track-language';
import { typography } from '@/ui/theme/typography';

import { SAMPLE_STREAM_ORIGIN } from '../../../bridge/bridge-protocol';
import { createBridgeLoader } from './bridge-hls-loader';

// The element is as tall as its picture, because a browser draws subtitles at the bottom of the element.
const VIDEO_CSS = `
  video { width: 100%; max-height: 100% }
  video::cue { font: max(15px, 2.4vw) ${typography.bodyMedium.fontFamily}, sans-serif; background: #000000a6 }
  video::-webkit-media-text-track-container { translate: 0 -2.5% }
`;

/** Plays HLS only. A file that a phone would play directly fails here, and the app retries it as a transcode. */
export function createBrowserVideoPlayer(): VideoPlayer {
  const { emitEvent, subscribeToEvents } = createPlayerEmitter();
  const video = document.createElement('video');
  let hls: Hls | undefined;
  let subtitleLanguage: string | undefined;

  video.onloadedmetadata = () => emitEvent({ type: 'loaded', durationSec: video.duration });
  video.onwaiting = () => emitEvent({ type: 'bufferingChanged', isBuffering: true });
  video.oncanplay = () => emitEvent({ type: 'bufferingChanged', isBuffering: false });
  video.onplay = () => emitEvent({ type: 'pauseChanged', isPaused: false });
  video.onpause = () => emitEvent({ type: 'pauseChanged', isPaused: true });
  video.onended = () => emitEvent({ type: 'ended' });
  video.ontimeupdate = () =>
    emitEvent({
      type: 'positionChanged',
      positionSec: video.currentTime,
      bufferedPositionSec: hls?.mainForwardBufferInfo?.end ?? 0,
    });

  function setPaused(isPaused: boolean): void {
    if (isPaused) {
      video.pause();
      return;
    }
    // A browser plays sound only after the user has interacted with the page.
    video.muted = !navigator.userActivation.hasBeenActive;
    video.play().catch(noop);
  }

  function setSubtitleLanguage(language: string | undefined): void {
    subtitleLanguage = language;
    if (hls) {
      hls.subtitleTrack = hls.subtitleTracks.findIndex(({ lang }) => isSameLanguage(lang, language));
    }
  }

  function unloadMedia(): void {
    hls?.destroy();
    hls = undefined;
  }

  function loadMedia({ location, ...request }: MediaRequest): void {
    unloadMedia();
    if ('uri' in location && !request.isHls) {
      emitEvent({ type: 'failed' });
      return;
    }
    // A browser shows neither the subtitles nor the second audio track of an MP4 file, so the clip comes as HLS.
    const { uri, headers } =
      'uri' in location
        ? location
        : { uri: `${SAMPLE_STREAM_ORIGIN}/master.m3u8?audioLanguage=${request.audioLanguage ?? ''}`, headers: {} };

    subtitleLanguage = request.subtitleLanguage;
    // The worker is built from the source text of a function, which Metro's transform invalidates.
    hls = new Hls({ loader: createBridgeLoader(headers), startPosition: request.positionSec, enableWorker: false });
    hls.on(Hls.Events.LEVEL_LOADED, () => setSubtitleLanguage(subtitleLanguage));
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
      if (fatal) {
        emitEvent({ type: 'failed' });
      }
    });
    hls.loadSource(uri);
    hls.attachMedia(video);
    video.currentTime = request.positionSec;
    video.playbackRate = request.playbackRate;
    setPaused(request.isPaused);
  }

  return {
    target: 'ios',
    View: () => (
      <div
        ref={(container) => container?.append(video)}
        style={{ position: 'absolute', inset: 0, display: 'flex', alignItems: 'center' }}
      >
        <style>{VIDEO_CSS}</style>
      </div>
    ),
    startPictureInPicture: document.pictureInPictureEnabled
      ? () => video.requestPictureInPicture().then(noop)
      : undefined,
    subscribeToEvents,
    loadMedia,
    unloadMedia,
    setPaused,
    setSubtitleLanguage,
    seekTo(positionSec) {
      video.currentTime = positionSec;
    },
    setPlaybackRate(playbackRate) {
      video.playbackRate = playbackRate;
    },
    release: unloadMedia,
  };
}
