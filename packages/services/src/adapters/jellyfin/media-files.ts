import { compact, uniq } from 'es-toolkit';

import type { MediaFile } from '../../model/title';
import type { MediaSource, MediaStream } from './schemas';

// Either dimension qualifies: a 2.39:1 film in 1080p is 1920×804, and a 4:3 film is 1440×1080.
const RESOLUTIONS = [
  { name: '2160p', minWidthPx: 3600, minHeightPx: 2000 },
  { name: '1080p', minWidthPx: 1800, minHeightPx: 1000 },
  { name: '720p', minWidthPx: 1200, minHeightPx: 700 },
  { name: 'SD', minWidthPx: 1, minHeightPx: 1 },
];

function getResolutionName({ Width = 0, Height = 0 }: MediaStream): string | undefined {
  return RESOLUTIONS.find(({ minWidthPx, minHeightPx }) => Width >= minWidthPx || Height >= minHeightPx)?.name;
}

function listLanguages(streams: MediaStream[]): string[] {
  return uniq(compact(streams.map((stream) => stream.Language)));
}

export function mapMediaFile({ Path, Size, MediaStreams }: MediaSource): MediaFile {
  const videoStream = MediaStreams.find((stream) => stream.Type === 'Video');
  const audioStreams = MediaStreams.filter((stream) => stream.Type === 'Audio');
  const defaultAudioStream = audioStreams.find((stream) => stream.IsDefault) ?? audioStreams[0];
  return {
    path: Path,
    sizeBytes: Size,
    quality: videoStream && getResolutionName(videoStream),
    videoCodec: videoStream?.Codec,
    audioCodec: defaultAudioStream?.Codec,
    audioLanguages: listLanguages(audioStreams),
    subtitleLanguages: listLanguages(MediaStreams.filter((stream) => stream.Type === 'Subtitle')),
  };
}
