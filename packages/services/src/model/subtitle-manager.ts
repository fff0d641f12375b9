import type { PageOptions } from './cursor-page';
import type { EpisodeNumber, TitleIdentity } from './title';

/** One language that one film or episode lacks. */
export interface MissingSubtitle {
  /** Unique within the service. */
  id: string;
  /** The `itemId` of the film or the series in its library manager. */
  titleItemId: string;
  titleName: string;
  episode?: EpisodeNumber & { id: string };
  /** ISO 639-1, or the service's own code for a regional variant. */
  languageCode: string;
  /** In English. */
  languageName: string;
  isForced: boolean;
  isHearingImpaired: boolean;
}

export interface MissingSubtitleList {
  /** One page. The first has the most recently added videos. */
  subtitles: MissingSubtitle[];
  /** Absent on the last page. */
  nextCursor?: string;
  /** All films that lack a subtitle. */
  movieCount: number;
  /** All episodes that lack a subtitle. */
  episodeCount: number;
}

export interface SubtitleTitleQuery {
  identity: TitleIdentity;
  /** Identifies a film that has no IMDb id. */
  name: string;
  /** The title's `itemId` in each library manager that holds it. */
  managerItemIds: string[];
}

export interface SubtitleManager {
  listMissingSubtitles(options?: PageOptions): Promise<MissingSubtitleList>;
  /** Empty when the service does not know the title. */
  listMissingSubtitlesOfTitle(query: SubtitleTitleQuery): Promise<MissingSubtitle[]>;
  /** Also resolves when no provider has the subtitle. One that was found leaves the lists. */
  fetchSubtitle(subtitle: MissingSubtitle): Promise<void>;
}
