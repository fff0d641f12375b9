import type { Resource } from '../http/responses';
import { getFilePath } from '../state/library';
import { describeTrack, FIRST_AUDIO_INDEX, isTextSubtitle } from '../state/media-format';
import { getBitrateBps, getMediaFormat } from '../state/playback';
import { getFrameWidth, type StoredVideo, type Title } from '../state/title';
import { formatId } from './ids';

const TICKS_PER_MINUTE = 600_000_000;

export function getRuntimeTicks(title: Title): number {
  return title.runtimeMinutes * TICKS_PER_MINUTE;
}

export function serialiseMediaSource(video: StoredVideo): Resource {
  const { title, file } = video;
  return {
    Id: formatId('video', video.id),
    Name: file.releaseName,
    Protocol: 'File',
    Type: 'Default',
    Path: getFilePath(video),
    Container: getMediaFormat(video).container,
    Size: file.sizeBytes,
    Bitrate: getBitrateBps(video),
    RunTimeTicks: getRuntimeTicks(title),
    SupportsDirectPlay: true,
    SupportsDirectStream: true,
    SupportsTranscoding: true,
    DefaultAudioStreamIndex: FIRST_AUDIO_INDEX,
    MediaStreams: serialiseMediaStreams(video),
  };
}

export function serialiseMediaStreams(video: StoredVideo): Resource[] {
  const { resolution } = video.file;
  return getMediaFormat(video).tracks.map((track, index) => ({
    Index: index,
    Type: track.type,
    Codec: track.codec,
    Language: track.language,
    Channels: track.channelCount,
    DisplayTitle: describeTrack(track),
    IsDefault: index <= FIRST_AUDIO_INDEX,
    IsExternal: track.isExternal ?? false,
    IsTextSubtitleStream: isTextSubtitle(track),
    ...(track.type === 'Video' && { Width: getFrameWidth(resolution), Height: resolution, VideoRange: 'SDR' }),
  }));
}
