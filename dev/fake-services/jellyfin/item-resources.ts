import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import { formatAirDate, formatPreciseTimestamp } from '../http/date-formats';
import type { Resource } from '../http/responses';
import { getFilePath, getTitlePath } from '../state/library';
import { getPersonId, getSortName } from '../state/names';
import type { User } from '../state/stack-state';
import { isAnime, listSeasonNumbers, STUDIO_NAME, type Title } from '../state/title';
import { formatId, SERVER_ID } from './ids';
import { getCreatedAtMs, getItemWatchState, getLastMediaAddedAtMs, getWatchState, type Item } from './items';
import { getRuntimeTicks, serialiseMediaSource, serialiseMediaStreams } from './media-source-resource';

/** A list includes one of these only if its `fields` parameter names it. */
const OPTIONAL_FIELDS: Record<string, (item: Item) => unknown> = {
  ChildCount: ({ video, videos }) => (video ? undefined : listSeasonNumbers(videos).length),
  DateCreated: (item) => formatPreciseTimestamp(getCreatedAtMs(item)),
  DateLastMediaAdded: (item) => (item.video ? undefined : formatPreciseTimestamp(getLastMediaAddedAtMs(item))),
  Genres: ({ type, title }) => (type === 'Episode' ? [] : title.genres),
  MediaSources: ({ video }) => video && [serialiseMediaSource(video)],
  MediaStreams: ({ video }) => video && serialiseMediaStreams(video),
  OriginalTitle: ({ name }) => name,
  Overview: ({ title }) => title.overview,
  Path: ({ title, video }) => (video ? getFilePath(video) : getTitlePath(title)),
  People: ({ title }) => serialisePeople(title),
  ProviderIds: serialiseProviderIds,
  RecursiveItemCount: ({ video, videos }) => (video ? undefined : videos.length),
  SortName: ({ name }) => getSortName(name),
  Studios: () => [{ Name: STUDIO_NAME }],
  Taglines: ({ type, title }) => (type === 'Episode' ? [] : [title.tagline]),
  Tags: ({ title }) => (isAnime(title) ? ['anime'] : []),
};

export const ALL_FIELDS = Object.keys(OPTIONAL_FIELDS);

export function serialiseItem(item: Item, fields: string[], user?: User): Resource {
  const { title, video } = item;
  return {
    Id: item.id,
    ServerId: SERVER_ID,
    Name: item.name,
    Type: item.type,
    IsFolder: !video,
    MediaType: video ? 'Video' : 'Unknown',
    LocationType: 'FileSystem',
    Container: video && 'mkv',
    OfficialRating: title.certification,
    CommunityRating: title.rating,
    RunTimeTicks: getRuntimeTicks(title),
    ImageTags: { Primary: `primary-${item.id}` },
    UserData: user && serialiseUserData(item, user),
    ...serialiseTypeFields(item),
    ...mapValues(pick(OPTIONAL_FIELDS, fields), (serialiseField) => serialiseField(item)),
  };
}

export function serialiseUserData(item: Item, user: User): Resource {
  const { isPlayed, progress, lastPlayedAtMs } = getItemWatchState(user, item);
  const unplayedVideos = item.videos.filter((video) => !getWatchState(user, video).isPlayed);
  return {
    ItemId: item.id,
    Key: item.id,
    Played: isPlayed,
    PlayCount: item.video && isPlayed ? 1 : 0,
    IsFavorite: false,
    PlaybackPositionTicks: Math.round(progress * getRuntimeTicks(item.title)),
    PlayedPercentage: progress > 0 ? progress * 100 : undefined,
    LastPlayedDate: item.video && lastPlayedAtMs > 0 ? formatPreciseTimestamp(lastPlayedAtMs) : undefined,
    UnplayedItemCount: item.video ? undefined : unplayedVideos.length,
  };
}

function serialiseTypeFields({ title, video }: Item): Resource {
  const backdropTags = [`backdrop-${title.tmdbId}`];
  if (!video?.episode) {
    return {
      ProductionYear: title.year,
      PremiereDate: formatPreciseTimestamp(title.premieredAtMs),
      BackdropImageTags: backdropTags,
    };
  }

  const { seasonNumber, episodeNumber } = video.episode;
  const seriesId = formatId('series', title.tmdbId);
  const airDate = new Date(formatAirDate(video.releasedAtMs));
  return {
    ProductionYear: airDate.getUTCFullYear(),
    PremiereDate: formatPreciseTimestamp(airDate.getTime()),
    IndexNumber: episodeNumber,
    ParentIndexNumber: seasonNumber,
    SeriesId: seriesId,
    SeriesName: title.name,
    SeriesPrimaryImageTag: `primary-${seriesId}`,
    SeasonId: formatId('season', title.tmdbId * 10 + seasonNumber),
    SeasonName: `Season ${seasonNumber}`,
    BackdropImageTags: [],
    ParentBackdropItemId: seriesId,
    ParentBackdropImageTags: backdropTags,
  };
}

/** An episode carries its own TVDB id, and none of its series' ids. */
function serialiseProviderIds({ title, video }: Item): Resource {
  if (video?.episode) {
    return { Tvdb: String(video.id) };
  }
  return { Tmdb: String(title.tmdbId), Imdb: title.imdbId, Tvdb: title.tvdbId?.toString() };
}

function serialisePeople(title: Title): Resource[] {
  const people = [
    ...title.cast.map(({ name, character }) => ({ Name: name, Role: character, Type: 'Actor' })),
    { Name: title.director, Role: 'Director', Type: 'Director' },
  ];
  return people.map((person) => ({ ...person, Id: formatId('person', getPersonId(person.Name)) }));
}
