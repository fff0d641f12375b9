import type { MediaFile } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { formatLanguage } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';
import type { Locale } from '@/i18n/locales';

export interface FileFact {
  name: 'video' | 'audio' | 'subtitles' | 'path';
  value: string;
}

/** Each fact has one line for each of `files` in which it differs. */
export function listFileFacts(files: MediaFile[], path: string | undefined, locale: Locale): FileFact[] {
  const formatLanguages = (codes: string[]): string =>
    uniq(codes.map((code) => formatLanguage(code, locale))).join(', ');
  const formatLines = (formatFile: (file: MediaFile) => string): string =>
    uniq(compact(files.map(formatFile))).join('\n');

  const facts: FileFact[] = [
    { name: 'video', value: formatLines((file) => joinDetails([file.quality, file.videoCodec?.toUpperCase()])) },
    {
      name: 'audio',
      value: formatLines((file) => joinDetails([file.audioCodec, formatLanguages(file.audioLanguages)])),
    },
    { name: 'subtitles', value: formatLanguages(files.flatMap((file) => file.subtitleLanguages)) },
    { name: 'path', value: path ?? '' },
  ];
  return facts.filter(({ value }) => value !== '');
}
