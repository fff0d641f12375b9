import type { Container } from '@media-control/services/model/container-host';

import { createTestI18n } from '@test/create-test-i18n';
import { createContainer } from '@test/factories/containers';

import { listAttentionItems } from './attention-items';

const i18n = createTestI18n();

function listTitles(containers: Container[]): string[] {
  return listAttentionItems({ environments: [], containers }, i18n).map(({ title }) => title);
}

test.each<[Partial<Container>, string[]]>([
  [{ health: 'unhealthy' }, ['web is unhealthy']],
  [{ state: 'restarting' }, ['web keeps restarting']],
  [{ state: 'stopped', exitCode: 1, stateDurationSec: 60 }, ['web stopped unexpectedly']],
  [{ state: 'stopped', exitCode: 1, stateDurationSec: 86_400 }, []],
  [{ state: 'stopped', exitCode: 143, stateDurationSec: 60 }, []],
])('reports a container with %j as %j', (fields, expectedTitles) => {
  expect(listTitles([createContainer(fields)])).toEqual(expectedTitles);
});

test('merges more than three containers into one item', () => {
  const containers = ['a', 'b', 'c', 'd'].map((name) => createContainer({ name, health: 'unhealthy' }));

  expect(listTitles(containers)).toEqual(['4 containers need attention']);
});

test('reports an unreachable environment', () => {
  const environments = [{ id: '5', name: 'garage', isReachable: false }];

  expect(listAttentionItems({ environments, containers: [] }, i18n)).toMatchObject([
    { title: 'garage can’t be reached' },
  ]);
});
