import { readFile } from 'node:fs/promises';
import path from 'node:path';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/sample');
const SAMPLE_ARTWORK_URL = /^https:\/\/image\.tmdb\.org\/t\/p\/\w+\/sample-(poster|backdrop)-([\w-]+\.webp)$/;

/** Answers a TMDB image URL of the fake Seerr from the bundled artwork. Resolves to `undefined` for any other `url`. */
export async function readSampleArtwork(url: string): Promise<Response | undefined> {
  const [, kind, fileName] = SAMPLE_ARTWORK_URL.exec(url) ?? [];
  if (kind === undefined || fileName === undefined) {
    return undefined;
  }
  const bytes = await readFile(path.join(SAMPLE_DIRECTORY, `${kind}s`, fileName));
  return new Response(bytes, { headers: { 'Content-Type': 'image/webp' } });
}
