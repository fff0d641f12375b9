import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit/math/range';

const CLIP_DURATION_SEC = 60;
const LANGUAGES = ['eng', 'fra'];
const PLAYLIST_HEADERS = { 'Content-Type': 'application/vnd.apple.mpegurl' };

interface StreamOptions {
  /** The clip repeats to fill this duration. */
  durationSec?: number;
  audioLanguage?: string;
  /** Appended to every URI in a playlist, with its question mark. */
  queryString?: string;
}

interface Rendition {
  name: string;
  segmentPath: string;
  contentType: string;
}

/** Each has one segment, as long as the clip. `npm run clip:render` writes the video and audio segments. */
const RENDITIONS: Rendition[] = [
  ...['video', ...LANGUAGES.map((language) => `audio-${language}`)].map((name) => ({
    name,
    segmentPath: path.join(__dirname, `segments/${name}.mpegts`),
    contentType: 'video/mp2t',
  })),
  ...LANGUAGES.map((language) => ({
    name: `subtitles-${language}`,
    segmentPath: path.join(__dirname, `../../assets/sample/subtitles/${language}.vtt`),
    contentType: 'text/vtt',
  })),
];

function createMasterPlaylist({ audioLanguage, queryString = '' }: StreamOptions): string {
  const spokenLanguage = LANGUAGES.find((language) => language === audioLanguage) ?? 'eng';
  const formatMedia = (group: string, language: string): string =>
    `#EXT-X-MEDIA:TYPE=${group.toUpperCase()},GROUP-ID="${group}",NAME="${language}",LANGUAGE="${language}",URI="${group}-${language}.m3u8${queryString}"`;

  return [
    '#EXTM3U',
    `${formatMedia('audio', spokenLanguage)},DEFAULT=YES,AUTOSELECT=YES`,
    ...LANGUAGES.map((language) => formatMedia('subtitles', language)),
    '#EXT-X-STREAM-INF:BANDWIDTH=300000,CODECS="avc1.64001f,mp4a.40.2",AUDIO="audio",SUBTITLES="subtitles"',
    `video.m3u8${queryString}`,
  ].join('\n');
}

function createMediaPlaylist(
  { segmentPath }: Rendition,
  { durationSec = CLIP_DURATION_SEC, queryString = '' }: StreamOptions,
): string {
  const segment = `#EXTINF:${CLIP_DURATION_SEC},\n${path.basename(segmentPath)}${queryString}`;
  const segments = range(0, durationSec, CLIP_DURATION_SEC).map(() => segment);
  return [
    '#EXTM3U',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${CLIP_DURATION_SEC}`,
    segments.join('\n#EXT-X-DISCONTINUITY\n'),
    '#EXT-X-ENDLIST',
  ].join('\n');
}

/** Serves the sample clip as an HLS stream that starts at `master.m3u8`. */
export async function readSampleStream(fileName: string, options: StreamOptions): Promise<Response> {
  if (fileName === 'master.m3u8') {
    return new Response(createMasterPlaylist(options), { headers: PLAYLIST_HEADERS });
  }
  for (const rendition of RENDITIONS) {
    const { name, segmentPath, contentType } = rendition;
    if (fileName === `${name}.m3u8`) {
      return new Response(createMediaPlaylist(rendition, options), { headers: PLAYLIST_HEADERS });
    }
    if (fileName === path.basename(segmentPath)) {
      return new Response(new Uint8Array(await readFile(segmentPath)), { headers: { 'Content-Type': contentType } });
    }
  }
  return new Response(null, { status: 404 });
}
