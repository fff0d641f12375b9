import type { MissingSubtitle, SubtitleManager } from '@media-control/services/model/subtitle-manager';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { findTitleByIdentity, getTitleBySlug, selectVideos, type VideoSelector } from '../catalog/catalog-queries';

const LANGUAGE_NAMES = { en: 'English', it: 'Italian', nl: 'Dutch' };

interface SceneSubtitle extends VideoSelector {
  languageCode: keyof typeof LANGUAGE_NAMES;
  isForced?: boolean;
  isHearingImpaired?: boolean;
}

const SCENE_SUBTITLES: SceneSubtitle[] = [
  { slug: 'la-sal-y-la-sed', languageCode: 'en', isHearingImpaired: true },
  { slug: 'a-sword-for-the-mountain', languageCode: 'it' },
  { slug: 'schwarzes-eis', languageCode: 'en', isForced: true },
  { slug: 'the-gilt', seasonNumber: 1, episodeNumbers: [2, 3, 5], languageCode: 'nl' },
];

function createSubtitles(entry: SceneSubtitle): MissingSubtitle[] {
  const { slug, languageCode, isForced = false, isHearingImpaired = false } = entry;
  return selectVideos(entry).map(({ id, episode }) => ({
    id: `${id}:${languageCode}`,
    titleItemId: slug,
    titleName: getTitleBySlug(slug).metadata.name,
    episode: episode && { ...episode, id },
    languageCode,
    languageName: LANGUAGE_NAMES[languageCode],
    isForced,
    isHearingImpaired,
  }));
}

export function createSubtitleManager(): SubtitleManager {
  let subtitles = SCENE_SUBTITLES.flatMap(createSubtitles);

  return {
    async listMissingSubtitles() {
      const videos = uniqBy(subtitles, ({ titleItemId, episode }) => episode?.id ?? titleItemId);
      const [episodes, movies] = partition(videos, ({ episode }) => episode !== undefined);
      return { subtitles, movieCount: movies.length, episodeCount: episodes.length };
    },
    async listMissingSubtitlesOfTitle({ identity }) {
      return subtitles.filter(({ titleItemId }) => titleItemId === findTitleByIdentity(identity)?.slug);
    },
    async fetchSubtitle({ id }) {
      subtitles = subtitles.filter((subtitle) => subtitle.id !== id);
    },
  };
}
