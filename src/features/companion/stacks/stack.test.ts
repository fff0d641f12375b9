import type { Container } from '@media-control/services/model/container-host';

import { createContainerEntries } from '@/features/containers/container-entry';
import { createContainer } from '@test/factories/containers';

import { getStackTone, listActionTargets, listStacks } from './stack';

function createEntries(containers: Partial<Container>[]) {
  return createContainerEntries({ environments: [], containers: containers.map(createContainer) });
}

test('lists the stacks by name, without the containers that have none', () => {
  const entries = createEntries([{ stackName: 'photos' }, {}, { stackName: 'media' }, { stackName: 'photos' }]);

  expect(listStacks(entries)).toMatchObject([
    { name: 'media', entries: { length: 1 } },
    { name: 'photos', entries: { length: 2 } },
  ]);
});

test('gives a stack the tone of its worst container', () => {
  const entries = createEntries([{}, { state: 'stopped', exitCode: 1 }, { health: 'unhealthy' }]);

  expect(getStackTone({ name: 'media', entries })).toBe('danger');
});

test('starts only the containers that are not running', () => {
  const entries = createEntries([{ name: 'web' }, { name: 'database', state: 'stopped' }]);

  expect(listActionTargets({ name: 'media', entries }, 'start')).toMatchObject([{ name: 'database' }]);
});

test('has no target for an action that the device may not perform', () => {
  expect(listActionTargets({ name: 'media', entries: createEntries([{ allowedActions: [] }]) }, 'stop')).toEqual([]);
});
