import type { MediaFormat, Track } from '@dev/fake-services/state/media-format';
import { connectMediaServer, FILM_SLUG, type MediaServerType, parseStreamPath } from '@test/adapters/media-servers';

import type { PlaybackOptions, PlaybackSource } from '../../model/playback';

const H264: Track = { type: 'Video', codec: 'h264', bitDepth: 8 };
const AAC: Track = { type: 'Audio', codec: 'aac', language: 'eng', channelCount: 2 };
const DTS: Track = { ...AAC, codec: 'dts', channelCount: 6 };
const ENGLISH_TEXT: Track = { type: 'Subtitle', codec: 'subrip', language: 'eng' };
const FRENCH_TEXT: Track = { ...ENGLISH_TEXT, language: 'fra' };
const ENGLISH_BITMAP: Track = { ...ENGLISH_TEXT, codec: 'pgssub' };

const MP4: MediaFormat = { container: 'mp4', tracks: [H264, AAC] };
const MKV_WITH_DTS: MediaFormat = { container: 'mkv', tracks: [H264, DTS, ENGLISH_TEXT, FRENCH_TEXT] };
const TWO_ENGLISH_SUBTITLES: MediaFormat = { container: 'mkv', tracks: [H264, AAC, ENGLISH_TEXT, ENGLISH_TEXT] };
const EMBEDDED_AND_EXTERNAL: MediaFormat = {
  container: 'mkv',
  tracks: [H264, AAC, ENGLISH_TEXT, { ...ENGLISH_TEXT, isExternal: true }],
};

const TARGETS = ['ios', 'android', 'chromecast'] as const;

const MEDIA_BROWSER_QUERIES = {
  burnInQuery: { SubtitleMethod: 'Encode' },
  bitrateQuery: { VideoBitrate: '1000000' },
  noCopyQuery: { allowVideoStreamCopy: 'false' },
};

const SERVERS = [
  {
    ...MEDIA_BROWSER_QUERIES,
    type: 'jellyfin',
    filePattern: /^\/Videos\/\w+\/stream\.mp4$/,
    hlsPattern: /^\/videos\/\w+\/master\.m3u8$/,
    tokenQuery: { ApiKey: 'jellyfin-api-key' },
    trackQuery: { SubtitleMethod: 'Hls', EnableSubtitlesInManifest: 'True' },
  },
  {
    ...MEDIA_BROWSER_QUERIES,
    type: 'emby',
    filePattern: /^\/emby\/Videos\/\w+\/stream\.mp4$/,
    hlsPattern: /^\/emby\/videos\/\w+\/master\.m3u8$/,
    tokenQuery: { api_key: 'emby-api-key' },
    trackQuery: { SubtitleMethod: 'Hls', ManifestSubtitles: 'vtt' },
  },
  {
    type: 'plex',
    filePattern: /^\/library\/parts\/\d+\/1\/file\.mp4$/,
    hlsPattern: /^\/video\/:\/transcode\/universal\/start\.m3u8$/,
    tokenQuery: { 'X-Plex-Token': 'alex-server-token' },
    trackQuery: { subtitles: 'segmented' },
    burnInQuery: { subtitles: 'burn', directPlay: '0' },
    bitrateQuery: {
      videoResolution: '720x480',
      'X-Plex-Client-Profile-Extra': expect.stringContaining('video.bitrate&value=1000)'),
    },
    noCopyQuery: { directStream: '0', directStreamAudio: '0' },
  },
] as const;

function connectToFilm(type: MediaServerType, format: MediaFormat, target: PlaybackOptions['target']) {
  const { mediaServer, requests, getVideo, getVideoId } = connectMediaServer(type);
  Object.assign(getVideo(FILM_SLUG).file, { format, resolution: 1080, sizeBytes: 20e9 });
  const getSource = (options?: Partial<PlaybackOptions>) =>
    mediaServer.getPlaybackSource({ itemId: getVideoId(FILM_SLUG), target, ...options });

  async function selectSubtitle(index: number) {
    const { selection, subtitleTracks } = await getSource();
    return getSource({ selection: { ...selection, subtitleTrackId: subtitleTracks[index]?.id } });
  }

  return { getSource, selectSubtitle, requests };
}

function listDeliveries({ subtitleTracks }: PlaybackSource) {
  return subtitleTracks.map(({ delivery }) => delivery);
}

describe.each(SERVERS)('$type', ({ type, ...expected }) => {
  test.each(TARGETS)('plays an MP4 directly on %s', async (target) => {
    const source = await connectToFilm(type, MP4, target).getSource();

    expect(source.method).toBe('directPlay');
    expect(parseStreamPath(source)).toMatchObject({
      pathname: expect.stringMatching(expected.filePattern),
      query: expected.tokenQuery,
    });
  });

  test.each(TARGETS)('plays an MKV with DTS as HLS on %s', async (target) => {
    const source = await connectToFilm(type, MKV_WITH_DTS, target).getSource();

    expect(source.method).toBe('hls');
    expect(parseStreamPath(source)).toMatchObject({
      pathname: expect.stringMatching(expected.hlsPattern),
      query: expected.tokenQuery,
    });
  });

  test.each([
    ['android', 'directPlay'],
    ['ios', 'hls'],
  ] as const)('plays an MKV with AAC on %s by %s', async (target, method) => {
    expect(await connectToFilm(type, { ...MP4, container: 'mkv' }, target).getSource()).toMatchObject({ method });
  });

  test('converts 10-bit H.264', async () => {
    const format = { ...MP4, tracks: [{ ...H264, bitDepth: 10 }, AAC] };

    expect(await connectToFilm(type, format, 'ios').getSource()).toMatchObject({ method: 'hls' });
  });

  test('converts a file above the bitrate cap', async () => {
    const source = await connectToFilm(type, MP4, 'ios').getSource({ maxBitrateBps: 1_000_000 });

    expect(parseStreamPath(source).query).toMatchObject(expected.bitrateQuery);
  });

  test('encodes a playable file when a transcode is forced', async () => {
    const source = await connectToFilm(type, MP4, 'ios').getSource({ isTranscodeForced: true });

    expect(parseStreamPath(source).query).toMatchObject(expected.noCopyQuery);
  });

  test('remuxes for the second audio track', async () => {
    const { getSource } = connectToFilm(type, { ...MP4, tracks: [H264, AAC, { ...AAC, language: 'fra' }] }, 'ios');
    const { selection, audioTracks } = await getSource();
    const audioTrackId = audioTracks.find(({ language }) => language === 'fra')?.id;

    expect(await getSource({ selection: { ...selection, audioTrackId } })).toMatchObject({
      method: 'hls',
      selection: { audioTrackId },
    });
  });

  test('delivers a text subtitle with a unique language as an HLS track', async () => {
    const source = await connectToFilm(type, MKV_WITH_DTS, 'ios').selectSubtitle(1);

    expect(source.subtitleTracks[1]).toMatchObject({
      id: source.selection.subtitleTrackId,
      language: 'fra',
      delivery: 'inStream',
    });
    expect(parseStreamPath(source).query).toMatchObject(expected.trackQuery);
  });

  test('burns in a picture subtitle, and offers the text one in another stream', async () => {
    const format = { container: 'mkv', tracks: [H264, AAC, ENGLISH_BITMAP, ENGLISH_TEXT] };

    const source = await connectToFilm(type, format, 'android').selectSubtitle(0);

    expect(listDeliveries(source)).toEqual(['burnIn', 'otherStream']);
    expect(parseStreamPath(source).query).toMatchObject(expected.burnInQuery);
  });

  test('burns in a text subtitle for Chromecast', async () => {
    const source = await connectToFilm(type, MKV_WITH_DTS, 'chromecast').selectSubtitle(0);

    expect(parseStreamPath(source).query).toMatchObject(expected.burnInQuery);
  });

  test('offers an embedded subtitle in the file, and an external one in another stream', async () => {
    const format = { container: 'mkv', tracks: [H264, AAC, ENGLISH_TEXT, { ...FRENCH_TEXT, isExternal: true }] };

    expect(listDeliveries(await connectToFilm(type, format, 'android').getSource())).toEqual([
      'inStream',
      'otherStream',
    ]);
  });

  test('returns to the file when subtitles are turned off', async () => {
    const { getSource, selectSubtitle } = connectToFilm(type, TWO_ENGLISH_SUBTITLES, 'android');
    const { selection } = await selectSubtitle(1);

    expect(await getSource({ selection: { ...selection, subtitleTrackId: undefined } })).toMatchObject({
      method: 'directPlay',
    });
  });
});

describe.each([
  ['both embedded', TWO_ENGLISH_SUBTITLES],
  ['one of them external', EMBEDDED_AND_EXTERNAL],
])('two subtitles of one language, %s', (_description, format) => {
  test.each(['jellyfin', 'emby'] as const)(
    '%s burns in the chosen one, because its manifest has both',
    async (type) => {
      const source = await connectToFilm(type, format, 'android').selectSubtitle(1);

      expect(listDeliveries(source)).toEqual(['burnIn', 'burnIn']);
      expect(parseStreamPath(source).query).toMatchObject({ SubtitleStreamIndex: '3', SubtitleMethod: 'Encode' });
    },
  );

  test('plex puts only the chosen one in the manifest', async () => {
    const source = await connectToFilm('plex', format, 'android').selectSubtitle(1);

    expect(listDeliveries(source)).toEqual(['otherStream', 'inStream']);
    expect(parseStreamPath(source).query).toMatchObject({ subtitles: 'segmented' });
  });
});

test('plex stores the chosen subtitle for its transcoder', async () => {
  const { getSource, selectSubtitle } = connectToFilm('plex', MKV_WITH_DTS, 'ios');

  await selectSubtitle(1);

  expect(await getSource()).toMatchObject({ selection: { subtitleTrackId: '503' } });
});

describe('HEVC in an MKV from jellyfin on ios', () => {
  const format = { container: 'mkv', tracks: [{ ...H264, codec: 'hevc' }, AAC, ENGLISH_TEXT] };

  test('is copied into MP4 segments', async () => {
    const source = await connectToFilm('jellyfin', format, 'ios').getSource();

    expect(parseStreamPath(source).query).toMatchObject({ SegmentContainer: 'mp4', VideoCodec: 'h264,hevc' });
  });

  test('has its subtitle burnt in', async () => {
    const source = await connectToFilm('jellyfin', format, 'ios').selectSubtitle(0);

    expect(parseStreamPath(source).query).toMatchObject({ SubtitleMethod: 'Encode' });
  });
});

test.each(['jellyfin', 'emby'] as const)('%s takes one request, also for a burn-in', async (type) => {
  const { getSource, requests } = connectToFilm(type, TWO_ENGLISH_SUBTITLES, 'ios');
  const { selection } = await getSource();
  requests.length = 0;

  await getSource({ selection: { ...selection, subtitleTrackId: '3' } });

  expect(requests).toHaveLength(1);
});
