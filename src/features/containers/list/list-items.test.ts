import type { Container } from '@media-control/services/model/container-host';

import { createContainer } from '@test/factories/containers';

import { createContainerEntries } from '../container-entry';
import { type ContainerListItem, type ContainerSelection, createListItems } from './list-items';

function createItems(containers: Partial<Container>[], selection: ContainerSelection = { filter: 'all' }) {
  const environments = ['atlas', 'garage'].map((name) => ({ id: name, name, isReachable: true }));
  return createListItems(
    createContainerEntries({ environments, containers: containers.map(createContainer) }),
    selection,
  );
}

function getItemName(item: ContainerListItem) {
  return item.kind === 'stack' ? item.stackName : item.entry.container.name;
}

test('sorts stacks and their containers by name, with the containers without a stack last', () => {
  const items = createItems([
    { name: 'alone' },
    { name: 'immich', stackName: 'Photos' },
    { name: 'sonarr', stackName: 'media' },
    { name: 'radarr', stackName: 'media' },
  ]);

  expect(items.map(getItemName)).toEqual(['media', 'radarr', 'sonarr', 'Photos', 'immich', undefined, 'alone']);
});

test('keeps stacks of the same name in different environments apart', () => {
  const items = createItems([{ stackName: 'media', environmentId: 'garage' }, { stackName: 'media' }]);

  expect(items.filter(({ kind }) => kind === 'stack')).toMatchObject([
    { environmentName: 'atlas' },
    { environmentName: 'garage' },
  ]);
});

test('counts the whole stack under a filter', () => {
  const items = createItems([{ name: 'web' }, { name: 'job', state: 'stopped' }], { filter: 'stopped' });

  expect(items).toMatchObject([
    { runningCount: 1, totalCount: 2 },
    { key: 'atlas:job', isFirst: true, isLast: true },
  ]);
});

test.each(['DATA', ' postgres ', 'photos'])('finds a container by "%s"', (query) => {
  const items = createItems([{ name: 'database', image: 'postgres:17', stackName: 'photos' }, { name: 'web' }], {
    filter: 'all',
    query,
  });

  expect(items).toMatchObject([{ kind: 'stack' }, { key: 'atlas:database' }]);
});
