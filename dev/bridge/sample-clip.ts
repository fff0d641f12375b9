import { readSampleStream } from '../sample-stream/sample-stream';
import { SAMPLE_STREAM_ORIGIN } from './bridge-protocol';

/** Resolves to `undefined` for a `url` outside `SAMPLE_STREAM_ORIGIN`. */
export async function readSampleClip(url: string): Promise<Response | undefined> {
  const { origin, pathname, searchParams } = new URL(url);
  const audioLanguage = searchParams.get('audioLanguage') ?? undefined;
  return origin === SAMPLE_STREAM_ORIGIN ? readSampleStream(pathname.slice(1), { audioLanguage }) : undefined;
}
