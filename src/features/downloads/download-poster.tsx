import type { ReactNode } from 'react';

import { TitleArtwork } from '@/features/titles/title-artwork';

import type { DownloadEntry } from './entries/download-entry';

const POSTER_WIDTH = 46;

export function DownloadPoster({ entry }: { entry: DownloadEntry }): ReactNode {
  return <TitleArtwork image={entry.queueItem?.title?.poster} shape="poster" width={POSTER_WIDTH} />;
}
