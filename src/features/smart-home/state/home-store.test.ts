import * as fc from 'fast-check';

import { createEntity } from '@test/factories/smart-home';

import { getPlacement } from './entity-placement';
import { addPendingCommand, createHomeStore, getSnapshot, mergeChanges, type PendingCommand } from './home-store';

const idArbitrary = fc.constantFrom('a', 'b', 'c');
const entityArbitrary = fc
  .record({
    id: idArbitrary,
    roomId: fc.constantFrom('hall', undefined),
    isOn: fc.boolean(),
    levelPercent: fc.constantFrom(50, undefined),
  })
  .map(({ id, roomId, ...state }) => ({ ...createEntity({ kind: 'light', ...state }, id), roomId }));
const changesArbitrary = fc.record({
  entities: fc.array(entityArbitrary, { maxLength: 2 }),
  removedIds: fc.array(idArbitrary, { maxLength: 1 }),
});

function createLamp(levelPercent: number) {
  return createEntity({ kind: 'light', isOn: true, levelPercent }, 'lamp');
}

function createLevelCommand(levelPercent: number): PendingCommand {
  return { entityId: 'lamp', command: { type: 'setLevel', levelPercent } };
}

function createLampStore() {
  return createHomeStore({ rooms: [], entities: [createLamp(10)] });
}

test('has the placements of its entities after any changes', async () => {
  await fc.assert(
    fc.property(fc.array(changesArbitrary), (changeList) => {
      const store = createLampStore();

      changeList.forEach((changes) => mergeChanges(store, changes));

      expect(store.getState().placements).toEqual(getSnapshot(store).entities.map(getPlacement));
    }),
  );
});

test('keeps the placements when only a state changes', () => {
  const store = createLampStore();
  const { placements } = store.getState();

  mergeChanges(store, { entities: [createLamp(20)], removedIds: [] });

  expect(store.getState().placements).toBe(placements);
});

test.each([
  ['keeps a command pending while the device reports another level', 40, 1],
  ['drops a command that the device has confirmed', 80, 0],
])('%s', (_title, reportedPercent, expectedCount) => {
  const store = createLampStore();
  addPendingCommand(store, createLevelCommand(80));

  mergeChanges(store, { entities: [createLamp(reportedPercent)], removedIds: [] });

  expect(store.getState().pendingCommands).toHaveLength(expectedCount);
});

test('keeps a newer command when an older one is rolled back', () => {
  const store = createLampStore();
  const removeOlderCommand = addPendingCommand(store, createLevelCommand(40));
  addPendingCommand(store, createLevelCommand(80));

  removeOlderCommand();

  expect(store.getState().pendingCommands).toEqual([createLevelCommand(80)]);
});
