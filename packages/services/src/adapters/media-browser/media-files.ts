import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { MediaFile } from '../../model/title';
import { getResolutionName } from '../media-server/resolution';
import type { MediaSource, MediaStream } from './schemas';

function listLanguages(streams: MediaStream[]): string[] {
  return uniq(compact(streams.map((stream) => stream.Language)));
}

export function mapMediaFile({ Size, MediaStreams }: MediaSource): MediaFile {
  const videoStream = MediaStreams.find((stream) => stream.Type === 'Video');
  const audioStreams = MediaStreams.filter((stream) => stream.Type === 'Audio');
  const defaultAudioStream = audioStreams.find((stream) => stream.IsDefault) ?? audioStreams[0];
  return {
    sizeBytes: Size,
    quality: videoStream && getResolutionName(videoStream.Width, videoStream.Height),
    videoCodec: videoStream?.Codec,
    audioCodec: defaultAudioStream?.Codec,
    audioLanguages: listLanguages(audioStreams),
    subtitleLanguages: listLanguages(MediaStreams.filter((stream) => stream.Type === 'Subtitle')),
  };
}
