import type { LibraryTitle, PlayableItem } from '@media-control/services/model/media-server';

export function createLibraryTitle(overrides: Partial<LibraryTitle> = {}): LibraryTitle {
  return {
    serviceId: 'jellyfin',
    itemId: 'item',
    mediaType: 'movie',
    name: 'Fathom Song',
    genres: [],
    isPlayed: false,
    ...overrides,
  };
}

export function createPlayableItem(overrides: Partial<PlayableItem> = {}): PlayableItem {
  return {
    serviceId: 'jellyfin',
    itemId: 'item',
    titleItemId: 'title',
    titleName: 'Fathom Song',
    positionSec: 0,
    isPlayed: false,
    ...overrides,
  };
}
