import type { Album } from '@media-control/services/model/album';

export function createAlbum(overrides: Partial<Album> = {}): Album {
  return {
    id: '1',
    serviceId: 'lidarr',
    artistId: '1',
    name: 'Slack Water',
    isMonitored: true,
    trackCount: 10,
    fileCount: 0,
    ...overrides,
  };
}
