import { DEFAULT_PROFILE, ROOT_FOLDER_PATHS, ULTRA_HD_PROFILE } from '../state/library';
import type { MediaType } from '../state/title';

export interface SeerrServer {
  id: number;
  name: string;
  is4k: boolean;
  isDefault: boolean;
  activeProfileId: number;
  activeDirectory: string;
}

/** The servers of a media type differ in profile and root folder, but all lead to the one fake Radarr or Sonarr. */
export function listServers(mediaType: MediaType): SeerrServer[] {
  const name = mediaType === 'movie' ? 'Radarr' : 'Sonarr';
  const paths = ROOT_FOLDER_PATHS[mediaType];
  const standardQuality = { is4k: false, activeProfileId: DEFAULT_PROFILE.id };
  const ultraHdQuality = { is4k: true, activeProfileId: ULTRA_HD_PROFILE.id };
  return [
    { ...standardQuality, id: 0, name, isDefault: true, activeDirectory: paths.standard },
    { ...standardQuality, id: 1, name: 'Anime', isDefault: false, activeDirectory: paths.anime },
    { ...ultraHdQuality, id: 2, name: `${name} 4K`, isDefault: true, activeDirectory: paths.ultraHd },
  ];
}
