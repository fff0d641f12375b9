import type { Entity, Room } from '@media-control/services/model/smart-home';
import { createSearch, type Search } from '@media-control/services/text/search';
import { sortByName } from '@media-control/services/text/sort';
import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { EntityPlacement } from '../state/entity-placement';

const KIND_ORDER: readonly Entity['kind'][] = [
  'light',
  'switch',
  'fan',
  'cover',
  'climate',
  'lock',
  'scene',
  'sensor',
  'binarySensor',
];

/** No service gives a room an empty id. */
const UNASSIGNED_ROOM_ID = '';

export interface RoomGroup {
  room: Room;
  placements: EntityPlacement[];
}

export interface CardCell {
  entityId: string;
  columnSpan: number;
}

export type HomeListItem = { key: string } & ({ kind: 'header'; room: Room } | { kind: 'cards'; cells: CardCell[] });

/** The rooms that have entities, each in display order. Entities without a room come last, under `unassignedName`. */
export function groupByRoom(rooms: Room[], placements: EntityPlacement[], unassignedName: string): RoomGroup[] {
  const roomIds = new Set(rooms.map(({ id }) => id));
  const sortedPlacements = sortByName(
    placements,
    ({ kind, isWide, name }) => `${KIND_ORDER.indexOf(kind)} ${isWide ? 0 : 1} ${name}`,
  );
  const placementsByRoom = groupBy(sortedPlacements, ({ roomId }) =>
    roomId && roomIds.has(roomId) ? roomId : UNASSIGNED_ROOM_ID,
  );

  return [...rooms, { id: UNASSIGNED_ROOM_ID, name: unassignedName, summarySensorIds: [] }]
    .map((room) => ({ room, placements: placementsByRoom[room.id] ?? [] }))
    .filter((group) => group.placements.length > 0);
}

/** The search keeps the entities whose name or room contains every word. */
export function createGroupSearch(groups: RoomGroup[]): Search<RoomGroup> {
  const roomSearches = groups.map(({ room, placements }) => ({
    room,
    searchPlacements: createSearch(placements, ({ name }) => `${room.name} ${name}`),
  }));
  return (query) =>
    roomSearches
      .map(({ room, searchPlacements }) => ({ room, placements: searchPlacements(query) }))
      .filter(({ placements }) => placements.length > 0);
}

/** Gives the row's unused columns to its narrowest cells. A cell grows to two columns, or to half of a longer row. */
function widenCells(cells: CardCell[], columnCount: number): CardCell[] {
  const narrowestCell = minBy(cells, ({ columnSpan }) => columnSpan);
  const maxColumnSpan = Math.max(2, columnCount / 2);
  if (!narrowestCell || narrowestCell.columnSpan >= maxColumnSpan || countColumns(cells) >= columnCount) {
    return cells;
  }
  const widerCells = cells.map((cell) =>
    cell === narrowestCell ? { ...cell, columnSpan: cell.columnSpan + 1 } : cell,
  );
  return widenCells(widerCells, columnCount);
}

function packRows(placements: EntityPlacement[], columnCount: number): CardCell[][] {
  const rows: CardCell[][] = [];
  for (const { id, isWide } of placements) {
    const cell = { entityId: id, columnSpan: isWide ? Math.min(2, columnCount) : 1 };
    const row = rows.at(-1);
    if (row && countColumns(row) + cell.columnSpan <= columnCount) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows.map((row) => widenCells(row, columnCount));
}

export function countColumns(cells: CardCell[]): number {
  return sumBy(cells, ({ columnSpan }) => columnSpan);
}

/** A header for each room, then its rows of cards. The sensors that the header shows get no card. */
export function createListItems(groups: RoomGroup[], columnCount: number): HomeListItem[] {
  return groups.flatMap(({ room, placements }): HomeListItem[] => {
    const rows = packRows(
      placements.filter(({ id }) => !room.summarySensorIds.includes(id)),
      columnCount,
    );
    return [
      { kind: 'header', key: `${room.id}/header`, room },
      ...rows.map((cells, index): HomeListItem => ({ kind: 'cards', key: `${room.id}/${index}`, cells })),
    ];
  });
}
