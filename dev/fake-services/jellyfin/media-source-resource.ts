import type { Resource } from '../http/responses';
import { getFilePath } from '../state/library';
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
    Container: 'mkv',
    Size: file.sizeBytes,
    Bitrate: Math.round((file.sizeBytes * 8) / (title.runtimeMinutes * 60)),
    RunTimeTicks: getRuntimeTicks(title),
    SupportsDirectPlay: true,
    SupportsDirectStream: true,
    SupportsTranscoding: true,
    DefaultAudioStreamIndex: 1,
    MediaStreams: serialiseMediaStreams(video),
  };
}

export function serialiseMediaStreams({ file: { resolution } }: StoredVideo): Resource[] {
  const streams = [
    { Type: 'Video', Codec: 'h264', Width: getFrameWidth(resolution), Height: resolution, VideoRange: 'SDR' },
    { Type: 'Audio', Codec: 'eac3', Language: 'eng', Channels: 6, DisplayTitle: 'English - Dolby Digital+ - 5.1' },
    { Type: 'Subtitle', Codec: 'subrip', Language: 'eng', DisplayTitle: 'English - SUBRIP' },
    { Type: 'Subtitle', Codec: 'subrip', Language: 'fra', DisplayTitle: 'French - SUBRIP' },
  ];
  return streams.map((stream, index) => ({
    ...stream,
    Index: index,
    IsDefault: stream.Type !== 'Subtitle',
    IsExternal: false,
  }));
}
