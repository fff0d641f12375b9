import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createSingleServicePlatform } from '@test/single-service-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { runStep } from './run-step';

test("sends an album's search to its music manager", async () => {
  const lidarr = createFakeLidarr();
  const { platform } = await createSingleServicePlatform('lidarr', lidarr);
  const runtime = await startTestRuntime(platform);
  const serviceId = getServiceAt(runtime).id;
  await waitForConnection(runtime);

  await runStep(runtime, { action: 'searchAgain', serviceId, itemId: '7', episodes: [], isAlbum: true }, []);

  expect(lidarr.commands).toEqual([{ name: 'AlbumSearch', albumIds: [7] }]);
});
