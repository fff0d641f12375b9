import { randomBytes } from 'node:crypto';

import { range } from 'es-toolkit/math/range';

const ARTICLE_SIZE_BYTES = 1024;
const MAX_ARTICLE_COUNT = 2000;

/** The file that the news server cuts every article from. */
export const SOURCE_FILE = { name: 'video.mkv', sizeBytes: MAX_ARTICLE_COUNT * ARTICLE_SIZE_BYTES };

interface NzbFixtureOptions {
  /** The default takes several minutes to download. */
  articleCount?: number;
  /** The number of articles, at the end of the file, that the news server does not have. */
  missingArticleCount?: number;
}

export interface NzbFixture {
  name: string;
  /** The id that a library manager gives the job. */
  downloadId: string;
  /** The contents of the .nzb file. */
  xml: string;
}

/** In a message id, NServ reads the article's file, number, offset and size, and after "!" the servers that have it. */
function formatSegment(index: number, isMissing: boolean): string {
  const messageId = `${SOURCE_FILE.name}?${index + 1}=${index * ARTICLE_SIZE_BYTES}:${ARTICLE_SIZE_BYTES}`;
  return `<segment bytes="${ARTICLE_SIZE_BYTES}" number="${index + 1}">${messageId}${isMissing ? '!2' : ''}</segment>`;
}

/** Generates a single-file job without repair blocks. */
export function createNzbFixture({
  articleCount = MAX_ARTICLE_COUNT,
  missingArticleCount = 0,
}: NzbFixtureOptions = {}): NzbFixture {
  const downloadId = randomBytes(16).toString('hex');
  const segments = range(articleCount).map((index) =>
    formatSegment(index, index >= articleCount - missingArticleCount),
  );
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
    <nzb xmlns="http://www.newzbin.com/DTD/2003/nzb">
      <file poster="fixture" date="1798761600" subject="&quot;${SOURCE_FILE.name}&quot; yEnc (1/${articleCount})">
        <groups><group>alt.binaries.test</group></groups>
        <segments>${segments.join('')}</segments>
      </file>
    </nzb>`;
  return { name: `Ringfall.2026.1080p-${downloadId.slice(0, 6)}`, downloadId, xml };
}
