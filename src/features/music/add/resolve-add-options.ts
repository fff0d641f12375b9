import type { ArtistAddChoices, ArtistAddOptions } from '@media-control/services/model/music-manager';

/** Completes `changes` with the defaults of the chosen root folder. Returns `undefined` when there is no root folder. */
export function resolveAddOptions(
  rootFolders: ArtistAddChoices['rootFolders'],
  changes: Partial<ArtistAddOptions>,
): ArtistAddOptions | undefined {
  const rootFolder = rootFolders.find(({ path }) => path === changes.rootFolderPath) ?? rootFolders[0];
  return (
    rootFolder && {
      rootFolderPath: rootFolder.path,
      qualityProfileId: changes.qualityProfileId ?? rootFolder.defaultQualityProfileId,
      monitoredAlbums: changes.monitoredAlbums ?? 'all',
    }
  );
}
