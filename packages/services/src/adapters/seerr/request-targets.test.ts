import { DEFAULT_PROFILE } from '@dev/fake-services/state/library';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr } from '@test/adapters/seerr';

const expectedProfiles = expect.arrayContaining([{ id: DEFAULT_PROFILE.id, name: DEFAULT_PROFILE.name }]);

test.each([
  ['movie', 'Radarr'],
  ['tv', 'Sonarr'],
] as const)('lists the %s servers with their profiles', async (mediaType, name) => {
  const { requestManager } = connectSeerr();

  expect(await requestManager.listRequestTargets({ mediaType })).toMatchObject([
    {
      serverId: 0,
      name,
      is4k: false,
      isDefault: true,
      defaultProfileId: DEFAULT_PROFILE.id,
      profiles: expectedProfiles,
    },
    { serverId: 1, name: 'Anime', is4k: false, isDefault: false },
    { serverId: 2, name: `${name} 4K`, is4k: true, isDefault: true },
  ]);
});

test.each([500, 502, 504])('keeps a server whose profiles fail with status %i', async (status) => {
  const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/service/radarr/1', {}, status) });

  expect(await requestManager.listRequestTargets({ mediaType: 'movie' })).toMatchObject([
    { profiles: expectedProfiles },
    { name: 'Anime', profiles: [] },
    { profiles: expectedProfiles },
  ]);
});
