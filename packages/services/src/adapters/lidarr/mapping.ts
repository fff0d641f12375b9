import type { Album } from '../../model/album';
import type { ImageReference } from '../../model/image';
import type { Artist, LookupArtist, MusicItem } from '../../model/music-manager';
import type { ServarrApi } from '../servarr/api';
import type { AlbumResource, ArtistResource, LookupArtistResource } from './schemas';

const COVER_TYPES = { artist: 'poster', album: 'cover' };
// .NET's minimum date stands for an unknown one.
const UNKNOWN_DATE = '0001-01-01';

function getCover(
  { serviceId, apiRoot }: ServarrApi,
  kind: MusicItem['kind'],
  { id, images }: ArtistResource | AlbumResource,
): ImageReference | undefined {
  const image = images.find(({ coverType }) => coverType === COVER_TYPES[kind]);
  if (!image) {
    return undefined;
  }
  const path = `${apiRoot}/mediacover/${kind}/${id}/${image.coverType}-500${image.extension}`;
  return { kind: 'service', serviceId, path };
}

export function mapLookupArtist(artist: LookupArtistResource): LookupArtist {
  return {
    musicBrainzId: artist.foreignArtistId,
    name: artist.artistName,
    disambiguation: artist.disambiguation,
    genres: artist.genres,
    portrait: artist.remotePoster === undefined ? undefined : { kind: 'public', url: artist.remotePoster },
  };
}

export function mapArtist(api: ServarrApi, artist: ArtistResource): Artist {
  const { albumCount = 0, trackCount = 0, trackFileCount = 0, sizeOnDisk = 0 } = artist.statistics ?? {};
  return {
    ...mapLookupArtist(artist),
    id: String(artist.id),
    portrait: getCover(api, 'artist', artist),
    isMonitored: artist.monitored,
    albumCount,
    trackCount,
    fileCount: trackFileCount,
    sizeBytes: sizeOnDisk,
  };
}

export function mapAlbum(api: ServarrApi, album: AlbumResource): Album {
  // The date is written as UTC midnight and must not be shifted to local time.
  const releaseDate = album.releaseDate?.split('T')[0];
  return {
    id: String(album.id),
    serviceId: api.serviceId,
    artistId: String(album.artistId),
    artistName: album.artist?.artistName,
    name: album.title,
    releaseDate: releaseDate === UNKNOWN_DATE ? undefined : releaseDate,
    cover: getCover(api, 'album', album),
    isMonitored: album.monitored,
    trackCount: album.statistics?.totalTrackCount ?? 0,
    fileCount: album.statistics?.trackFileCount ?? 0,
  };
}
