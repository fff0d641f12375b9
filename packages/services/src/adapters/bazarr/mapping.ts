import type { MissingSubtitle } from '../../model/subtitle-manager';
import type { EpisodeResource, LanguageResource, MovieResource, SeriesResource } from './schemas';

type Video = Pick<MissingSubtitle, 'titleItemId' | 'titleName' | 'episode'>;

function mapLanguages(video: Video, languages: LanguageResource[]): MissingSubtitle[] {
  return languages.map(({ code2, name, forced, hi }) => ({
    ...video,
    id: [video.titleItemId, video.episode?.id ?? 'movie', code2, forced, hi].join(':'),
    languageCode: code2,
    languageName: name,
    isForced: forced,
    isHearingImpaired: hi,
  }));
}

export function mapMovieSubtitles(movie: MovieResource): MissingSubtitle[] {
  return mapLanguages({ titleItemId: String(movie.radarrId), titleName: movie.title }, movie.missing_subtitles);
}

export function mapEpisodeSubtitles(series: SeriesResource, row: EpisodeResource): MissingSubtitle[] {
  const episode = { id: String(row.sonarrEpisodeId), seasonNumber: row.season, episodeNumber: row.episode };
  const video = { titleItemId: String(series.sonarrSeriesId), titleName: series.title, episode };
  return mapLanguages(video, row.missing_subtitles);
}
