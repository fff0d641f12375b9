import { createHash, randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import bencode from 'bencode';
import { range } from 'es-toolkit/math/range';

const PIECE_SIZE_BYTES = 32 * 1024;
const PIECE_COUNT = 400;

export interface TorrentFixtureOptions {
  name?: string;
  /** The share of the file that is on disk when the torrent is added. */
  progress?: number;
  webSeedUrl?: string;
}

export interface TorrentFixture {
  name: string;
  infoHash: string;
  /** The contents of the .torrent file. */
  metainfo: Buffer;
  content: Buffer;
  presentContent: Buffer;
}

function hashSha1(bytes: Uint8Array): Buffer {
  return createHash('sha1').update(bytes).digest();
}

/** Generates a private single-file torrent of random bytes. It has no tracker, so only a web seed can feed it. */
export function createTorrentFixture({
  name = `Ringfall.2026.1080p-${randomBytes(3).toString('hex')}.mkv`,
  progress = 0.4,
  webSeedUrl,
}: TorrentFixtureOptions = {}): TorrentFixture {
  const pieces = range(PIECE_COUNT).map(() => randomBytes(PIECE_SIZE_BYTES));
  const content = Buffer.concat(pieces);
  const info = {
    name,
    length: content.length,
    'piece length': PIECE_SIZE_BYTES,
    pieces: Buffer.concat(pieces.map(hashSha1)),
    private: 1,
  };

  return {
    name,
    infoHash: hashSha1(bencode.encode(info)).toString('hex'),
    metainfo: bencode.encode({ info, 'url-list': webSeedUrl }),
    content,
    presentContent: content.subarray(0, Math.round(progress * PIECE_COUNT) * PIECE_SIZE_BYTES),
  };
}

export function writePresentContent(
  { name, presentContent }: TorrentFixture,
  downloadDirectory: string,
): Promise<void> {
  return writeFile(join(downloadDirectory, name), presentContent);
}
