import type { EntityPlacement } from '../state/entity-placement';
import { createGroupSearch, createListItems, groupByRoom } from './list-items';

const ROOM = { id: 'hall', name: 'Entrée', summarySensorIds: ['thermometer'] };

function createPlacement(id: string, overrides: Partial<EntityPlacement> = {}): EntityPlacement {
  return { id, name: id, kind: 'light', roomId: 'hall', isWide: false, ...overrides };
}

test('lists lights before sensors', () => {
  const placements = [createPlacement('a', { kind: 'sensor' }), createPlacement('b', { kind: 'light' })];

  expect(groupByRoom([ROOM], placements, 'No room')).toMatchObject([{ placements: [{ id: 'b' }, { id: 'a' }] }]);
});

test.each([undefined, 'deleted'])('lists an entity with roomId %s last', (roomId) => {
  const groups = groupByRoom([ROOM], [createPlacement('a', { roomId }), createPlacement('b')], 'No room');

  expect(groups.map(({ room }) => room.name)).toEqual(['Entrée', 'No room']);
});

test('searches the names of the room and the entity without accents', () => {
  const groups = [{ room: ROOM, placements: [createPlacement('Lamp'), createPlacement('Bell')] }];

  expect(createGroupSearch(groups)('lamp entree')).toMatchObject([{ placements: [{ id: 'Lamp' }] }]);
});

test('starts a new row for a card that does not fit', () => {
  const placements = [createPlacement('a'), createPlacement('b'), createPlacement('c', { isWide: true })];

  expect(createListItems([{ room: ROOM, placements }], 2)).toMatchObject([
    { kind: 'header' },
    { cells: [{ entityId: 'a' }, { entityId: 'b' }] },
    { cells: [{ entityId: 'c', columnSpan: 2 }] },
  ]);
});

test.each([
  [['a'], [3]],
  [
    ['a', 'b', 'c'],
    [2, 2, 2],
  ],
  [
    ['a', 'b', 'c', 'd', 'e'],
    [2, 1, 1, 1, 1],
  ],
])('widens the cards %j to %j of six columns', (entityIds, expectedSpans) => {
  const placements = entityIds.map((id) => createPlacement(id));

  const [, row] = createListItems([{ room: ROOM, placements }], 6);

  expect(row).toMatchObject({ cells: expectedSpans.map((columnSpan) => ({ columnSpan })) });
});

test('gives no card to a sensor that the header shows', () => {
  expect(createListItems([{ room: ROOM, placements: [createPlacement('thermometer')] }], 2)).toMatchObject([
    { kind: 'header' },
  ]);
});
