import type { Volume } from '@media-control/companion-protocol/volumes';

import { createVolumeEntries, filterVolumes } from './volume-entry';

function createVolume(name: string, containerNames: string[] = []): Volume {
  return { name, containerNames, driver: 'local', isAnonymous: false };
}

test('orders volumes by size, with the unmeasured ones last', () => {
  const volumes = [createVolume('remote'), createVolume('small'), createVolume('large')];
  const sizes = [
    { name: 'small', sizeBytes: 1 },
    { name: 'large', sizeBytes: 2 },
  ];

  expect(createVolumeEntries(volumes, sizes).map(({ name }) => name)).toEqual(['large', 'small', 'remote']);
});

test.each([
  { filter: 'inUse', expectedName: 'mounted' },
  { filter: 'unused', expectedName: 'unmounted' },
] as const)('keeps only the $expectedName volume for the filter $filter', ({ filter, expectedName }) => {
  const volumes = [createVolume('mounted', ['web']), createVolume('unmounted')];

  expect(filterVolumes(volumes, filter)).toMatchObject([{ name: expectedName }]);
});
