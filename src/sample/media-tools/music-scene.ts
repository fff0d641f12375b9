import type { Album } from '@media-control/services/model/album';
import type { ImageReference } from '@media-control/services/model/image';
import type { Artist, ArtistAddChoices, LookupArtist } from '@media-control/services/model/music-manager';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { kebabCase } from 'es-toolkit/string/kebabCase';

import { LIDARR } from '../sample-services';

export type SceneArtist = LookupArtist & Pick<Artist, 'id' | 'isMonitored'>;

type AlbumRow = [name: string, artworkSlug: string, releaseOffsetDays: number, trackCount: number, fileCount: number];

interface ArtistRow extends Pick<LookupArtist, 'name' | 'disambiguation' | 'genres'> {
  albums: [AlbumRow, ...AlbumRow[]];
}

export const ADD_CHOICES: ArtistAddChoices = {
  qualityProfiles: [
    { id: 1, name: 'FLAC' },
    { id: 2, name: 'MP3-320' },
  ],
  rootFolders: [{ path: '/data/music', freeBytes: 8.6e11, defaultQualityProfileId: 1 }],
};

export const LIBRARY_ARTISTS: ArtistRow[] = [
  {
    name: 'Amber Static',
    genres: ['Synthwave', 'Electronic'],
    albums: [
      ['Night Arterial', 'redline-midnight', -420, 11, 11],
      ['Corona', 'the-aphelion-hour', 19, 9, 0],
      ['Last Orders', 'five-after-midnight', -1300, 10, 0],
      ['Wet Neon', 'rain-on-calder-street', -2200, 12, 12],
    ],
  },
  {
    name: 'Dune Radio',
    genres: ['Desert rock'],
    albums: [
      ['High Noon Hum', 'nine-miles-to-mercy', -800, 8, 8],
      ['Salt Flats', 'la-sal-y-la-sed', -1900, 10, 10],
    ],
  },
  {
    name: 'Hana Mizuno',
    genres: ['City pop'],
    albums: [
      ['Coast Line', 'last-train-to-umibe', -240, 10, 10],
      ['Vermilion', 'fox-of-the-thousand-gates', -1100, 12, 7],
    ],
  },
  { name: 'Low Orbit', genres: ['Post-rock'], albums: [['Debris Field', 'ringfall', -610, 7, 7]] },
  { name: 'Marin Vale', genres: ['Ambient'], albums: [['Pelagic', 'fathom-song', -950, 6, 6]] },
  { name: 'Paper Suns', genres: ['Dream pop'], albums: [['Updraught', 'a-thousand-small-fires', -330, 11, 11]] },
  { name: 'The Keepers', genres: ['Folk'], albums: [['Slack Water', 'the-skerry-light', -1500, 13, 13]] },
  { name: 'Tembo Trio', genres: ['Jazz'], albums: [['Long Grass', 'wild-meridian', -700, 8, 0]] },
  { name: 'Zoë Lido', genres: ['Indie pop'], albums: [['Shallow End', 'the-deep-end-of-august', -180, 10, 10]] },
];

/** The artists that can be added. The latest album of each is first. */
export const OTHER_ARTISTS: ArtistRow[] = [
  {
    name: 'Amber Pines',
    disambiguation: 'Oslo',
    genres: ['Folk', 'Americana'],
    albums: [
      ['Treeline', 'what-the-pines-keep', -150, 10, 0],
      ['Fallow', 'letters-from-the-low-field', -1200, 9, 0],
    ],
  },
  { name: 'Chamber of Moths', genres: ['Darkwave'], albums: [['Lamplight', 'moth-parish', -560, 8, 0]] },
  { name: 'Juno Drift', genres: ['Electronic'], albums: [['Archipelago', 'the-unmoored-isles', -90, 12, 0]] },
  { name: 'Velvet Keys', genres: ['Jazz', 'Soul'], albums: [['Two Umbrellas', 'deux-parapluies', -380, 11, 0]] },
];

/** A backdrop has no lettering, so its centre serves as a cover. */
function getArtwork(slug: string): ImageReference {
  return { kind: 'bundled', name: `backdrops/${slug}` };
}

export function createArtist({ albums: [[, artworkSlug]], ...facts }: ArtistRow): SceneArtist {
  const id = kebabCase(facts.name);
  return { ...facts, id, musicBrainzId: id, portrait: getArtwork(artworkSlug), isMonitored: true };
}

export function createAlbums(artist: ArtistRow, nowMs: number): Album[] {
  return artist.albums.map(([name, artworkSlug, releaseOffsetDays, trackCount, fileCount]) => ({
    id: kebabCase(name),
    serviceId: LIDARR.id,
    artistId: kebabCase(artist.name),
    artistName: artist.name,
    name,
    releaseDate: lightFormat(addDays(nowMs, releaseOffsetDays), 'yyyy-MM-dd'),
    cover: getArtwork(artworkSlug),
    isMonitored: true,
    trackCount,
    fileCount,
  }));
}
