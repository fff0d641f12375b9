import type {
  LibraryTitle,
  LibraryTitleDetail,
  PlayableItem,
  PlaybackSession,
  WatchedTitle,
} from '../../model/media-server';
import type { Credit, StoredTitle } from '../../model/title';
import { DETAIL_ACTOR_LIMIT, WATCHED_ACTOR_LIMIT } from '../media-server/limits';
import { getBackdrop, getPortrait, getPoster, getThumbnail } from './images';
import { mapMediaFile } from './media-files';
import type { CreditedTitleItem, Person, PlayingSession, TitleDetailItem, TitleItem, VideoItem } from './schemas';
import { convertTicksToMinutes, convertTicksToSeconds } from './ticks';

function mapStoredTitle(serviceId: string, item: TitleItem): StoredTitle {
  return {
    serviceId,
    itemId: item.Id,
    mediaType: item.Type === 'Movie' ? 'movie' : 'tv',
    tmdbId: item.ProviderIds?.Tmdb,
    tvdbId: item.ProviderIds?.Tvdb,
    imdbId: item.ProviderIds?.Imdb ?? item.ProviderIds?.IMDB,
    name: item.Name,
    year: item.ProductionYear,
    genres: item.Genres,
    runtimeMinutes: item.RunTimeTicks && convertTicksToMinutes(item.RunTimeTicks),
    rating: item.CommunityRating,
    certification: item.OfficialRating,
    poster: getPoster(serviceId, item),
    backdrop: getBackdrop(serviceId, item),
    addedAtMs: item.DateCreated,
  };
}

function mapCredits(serviceId: string, people: Person[], actorLimit: number): Credit[] {
  const directors = people.filter((person) => person.Type === 'Director');
  const actors = people.filter((person) => person.Type === 'Actor').slice(0, actorLimit);
  return [...directors, ...actors].map((person) => {
    const portrait = getPortrait(serviceId, person);
    return person.Type === 'Director'
      ? { name: person.Name, role: 'director', portrait }
      : { name: person.Name, role: 'actor', character: person.Role, portrait };
  });
}

/** Has no `overview` and `tagline`. */
export function mapTitleSummary(serviceId: string, item: TitleItem): LibraryTitle {
  return {
    ...mapStoredTitle(serviceId, item),
    isPlayed: item.UserData?.Played ?? false,
    unplayedEpisodeCount: item.UserData?.UnplayedItemCount,
  };
}

export function mapTitle(serviceId: string, item: TitleItem): LibraryTitle {
  return { ...mapTitleSummary(serviceId, item), overview: item.Overview, tagline: item.Taglines?.[0] };
}

export function mapTitleDetail(serviceId: string, item: TitleDetailItem): LibraryTitleDetail {
  const positionSec = convertTicksToSeconds(item.UserData?.PlaybackPositionTicks);
  return {
    ...mapTitle(serviceId, item),
    credits: mapCredits(serviceId, item.People, DETAIL_ACTOR_LIMIT),
    files: item.MediaSources.map(mapMediaFile),
    positionSec: positionSec > 0 ? positionSec : undefined,
  };
}

export function mapWatchedTitle(serviceId: string, item: CreditedTitleItem, watchedTicks: number): WatchedTitle {
  return {
    ...mapStoredTitle(serviceId, item),
    watchedMinutes: convertTicksToMinutes(watchedTicks),
    credits: mapCredits(serviceId, item.People, WATCHED_ACTOR_LIMIT),
  };
}

export function mapPlayableItem(serviceId: string, item: VideoItem): PlayableItem {
  const commonFields = {
    serviceId,
    itemId: item.Id,
    overview: item.Overview,
    thumbnail: getThumbnail(serviceId, item),
    durationSec: item.RunTimeTicks && convertTicksToSeconds(item.RunTimeTicks),
    positionSec: convertTicksToSeconds(item.UserData?.PlaybackPositionTicks),
    isPlayed: item.UserData?.Played ?? false,
    lastPlayedAtMs: item.UserData?.LastPlayedDate,
  };
  if (item.Type === 'Movie') {
    return { ...commonFields, titleItemId: item.Id, titleName: item.Name };
  }
  return {
    ...commonFields,
    titleItemId: item.SeriesId,
    titleName: item.SeriesName ?? item.Name,
    episode: { name: item.Name, seasonNumber: item.ParentIndexNumber, episodeNumber: item.IndexNumber },
  };
}

function getPlayMethod({ PlayState, TranscodingInfo }: PlayingSession): PlaybackSession['playMethod'] {
  // Clients report "Transcode" also when the video is only copied into another container.
  if (PlayState?.PlayMethod === 'Transcode') {
    return TranscodingInfo?.IsVideoDirect ? 'directStream' : 'transcode';
  }
  return PlayState?.PlayMethod === 'DirectStream' ? 'directStream' : 'directPlay';
}

export function mapPlaybackSession(serviceId: string, session: PlayingSession): PlaybackSession {
  return {
    id: session.Id,
    item: {
      ...mapPlayableItem(serviceId, session.NowPlayingItem),
      positionSec: convertTicksToSeconds(session.PlayState?.PositionTicks),
    },
    viewerName: session.UserName ?? '',
    deviceName: session.DeviceName ?? '',
    isPaused: session.PlayState?.IsPaused ?? false,
    playMethod: getPlayMethod(session),
  };
}
