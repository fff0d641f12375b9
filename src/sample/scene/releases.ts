import { getLanguage, type Language } from '../catalog/languages';

export interface Quality {
  name: string;
  heightPx: number;
  bytesPerMinute: number;
  /** The part of a release name that describes this quality. */
  releaseTags: string;
  videoCodec: string;
  audioCodec: string;
}

export const HDTV_720P: Quality = {
  name: 'HDTV-720p',
  heightPx: 720,
  bytesPerMinute: 17e6,
  releaseTags: '720p.HDTV.AAC2.0.x264',
  videoCodec: 'x264',
  audioCodec: 'AAC',
};

export const WEB_1080P: Quality = {
  name: 'WEBDL-1080p',
  heightPx: 1080,
  bytesPerMinute: 38e6,
  releaseTags: '1080p.WEB-DL.DDP5.1.H.264',
  videoCodec: 'h264',
  audioCodec: 'EAC3',
};

export const BLURAY_1080P: Quality = {
  name: 'Bluray-1080p',
  heightPx: 1080,
  bytesPerMinute: 102e6,
  releaseTags: '1080p.BluRay.DTS-HD.MA.5.1.x264',
  videoCodec: 'x264',
  audioCodec: 'DTS-HD MA',
};

export const WEB_2160P: Quality = {
  name: 'WEBDL-2160p',
  heightPx: 2160,
  bytesPerMinute: 146e6,
  releaseTags: '2160p.WEB-DL.DDP5.1.Atmos.HDR.H.265',
  videoCodec: 'h265',
  audioCodec: 'EAC3 Atmos',
};

export const REMUX_2160P: Quality = {
  name: 'Remux-2160p',
  heightPx: 2160,
  bytesPerMinute: 395e6,
  releaseTags: '2160p.UHD.BluRay.REMUX.HDR.TrueHD.7.1',
  videoCodec: 'HEVC',
  audioCodec: 'TrueHD',
};

interface Indexer {
  id: number;
  name: string;
}

const HARBOUR: Indexer = { id: 1, name: 'Harbour' };
const LANTERN: Indexer = { id: 2, name: 'Lantern' };
const OPEN_REEL: Indexer = { id: 3, name: 'Open Reel' };

/** The properties of a release that do not depend on its title. */
export interface ReleaseTemplate {
  quality: Quality;
  groupName: string;
  indexer: Indexer;
  /** Multiplies the quality's `bytesPerMinute`. Defaults to 1. */
  sizeFactor?: number;
  seederCount: number;
  ageDays: number;
  score: number;
  /** Replaces the title's original audio language. */
  dubLanguage?: Language;
}

/** What every search finds, in order of preference. */
export const RELEASE_TEMPLATES: ReleaseTemplate[] = [
  { quality: WEB_2160P, groupName: 'AURORA', indexer: HARBOUR, seederCount: 96, ageDays: 12, score: 1800 },
  { quality: WEB_1080P, groupName: 'KESTREL', indexer: HARBOUR, seederCount: 412, ageDays: 12, score: 1700 },
  { quality: BLURAY_1080P, groupName: 'HALIDE', indexer: LANTERN, seederCount: 187, ageDays: 64, score: 1600 },
  { quality: REMUX_2160P, groupName: 'MONOLITH', indexer: LANTERN, seederCount: 38, ageDays: 58, score: 1450 },
  {
    quality: WEB_1080P,
    groupName: 'PIPIT',
    indexer: OPEN_REEL,
    sizeFactor: 0.82,
    seederCount: 54,
    ageDays: 3,
    score: 250,
  },
  {
    quality: BLURAY_1080P,
    groupName: 'RELIC',
    indexer: OPEN_REEL,
    sizeFactor: 0.69,
    seederCount: 0,
    ageDays: 940,
    score: 100,
  },
  { quality: HDTV_720P, groupName: 'AERIAL', indexer: OPEN_REEL, seederCount: 21, ageDays: 210, score: 0 },
  {
    quality: WEB_1080P,
    groupName: 'GONDOLA',
    indexer: LANTERN,
    sizeFactor: 1.08,
    seederCount: 17,
    ageDays: 31,
    score: -500,
    dubLanguage: getLanguage('it'),
  },
];

export const SUBTITLE_LANGUAGES = ['eng', 'fre', 'ger', 'spa'];
