import type { DownloadFailure } from '../../model/download-client';

const DISK_FULL_PATTERN = /no space left|not enough space|disk (is )?full|quota exceeded/i;
const MISSING_FILES_PATTERN = /no data found|no such file|cannot find the (file|path)|missing or invalid torrent data/i;

/** Classifies a client's error text, which usually quotes the operating system's. */
export function parseTorrentFailure(message: string | undefined): DownloadFailure {
  if (DISK_FULL_PATTERN.test(message ?? '')) {
    return { cause: 'diskFull', message };
  }
  return { cause: MISSING_FILES_PATTERN.test(message ?? '') ? 'missingFiles' : 'unknown', message };
}
