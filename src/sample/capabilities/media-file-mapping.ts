import type { MediaFile } from '@media-control/services/model/title';

import { SUBTITLE_LANGUAGES } from '../scene/releases';
import type { FileRecord } from '../state/state';

export function toMediaFile({ sizeBytes, quality, language }: FileRecord): MediaFile {
  return {
    sizeBytes,
    quality: quality.name,
    videoCodec: quality.videoCodec,
    audioCodec: quality.audioCodec,
    audioLanguages: [language.streamCode],
    subtitleLanguages: SUBTITLE_LANGUAGES,
  };
}
