import type {
  Entity,
  EntityChanges,
  EntityCommand,
  HomeSnapshot,
  Room,
} from '@media-control/services/model/smart-home';
import { applyEntityCommand } from '@media-control/services/rules/entity-command';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand';

import { type EntityPlacement, getPlacement } from './entity-placement';

export interface PendingCommand {
  entityId: string;
  command: EntityCommand;
}

interface HomeState {
  rooms: Room[];
  /** Keeps its identity while only states change, so that the list is not laid out again. */
  placements: EntityPlacement[];
  /** As the service reported them. */
  entitiesById: ReadonlyMap<string, Entity>;
  /** Commands whose effect is shown before the service has reported it. At most one for each entity. */
  pendingCommands: PendingCommand[];
}

export type HomeStore = StoreApi<HomeState>;

function indexSnapshot({ rooms, entities }: HomeSnapshot): Omit<HomeState, 'pendingCommands'> {
  return {
    rooms,
    placements: entities.map(getPlacement),
    entitiesById: new Map(entities.map((entity) => [entity.id, entity])),
  };
}

function hasSamePlacement(entity: Entity, previous: Entity | undefined): boolean {
  return previous !== undefined && isEqual(getPlacement(entity), getPlacement(previous));
}

function isConfirmedBy({ entityId, command }: PendingCommand, entity: Entity): boolean {
  return entity.id === entityId && isEqual(applyEntityCommand(entity, command), entity);
}

export function createHomeStore(snapshot: HomeSnapshot): HomeStore {
  return createStore<HomeState>(() => ({ ...indexSnapshot(snapshot), pendingCommands: [] }));
}

export function getSnapshot(store: HomeStore): HomeSnapshot {
  const { rooms, entitiesById } = store.getState();
  return { rooms, entities: [...entitiesById.values()] };
}

export function replaceSnapshot(store: HomeStore, snapshot: HomeSnapshot): void {
  store.setState(indexSnapshot(snapshot));
}

export function mergeChanges(store: HomeStore, { entities, removedIds }: EntityChanges): void {
  if (entities.length === 0 && removedIds.length === 0) {
    return;
  }
  const state = store.getState();
  const entitiesById = new Map(state.entitiesById);
  entities.forEach((entity) => entitiesById.set(entity.id, entity));
  removedIds.forEach((id) => entitiesById.delete(id));
  const isLayoutUnchanged =
    removedIds.length === 0 && entities.every((entity) => hasSamePlacement(entity, state.entitiesById.get(entity.id)));

  store.setState({
    entitiesById,
    placements: isLayoutUnchanged ? state.placements : Array.from(entitiesById.values(), getPlacement),
    pendingCommands: state.pendingCommands.filter(
      (pending) => !entities.some((entity) => isConfirmedBy(pending, entity)),
    ),
  });
}

/** Shows the effect of `pending` until the service confirms it or the returned function is called. */
export function addPendingCommand(store: HomeStore, pending: PendingCommand): () => void {
  store.setState(({ pendingCommands }) => ({
    pendingCommands: [...pendingCommands.filter(({ entityId }) => entityId !== pending.entityId), pending],
  }));
  return () =>
    store.setState(({ pendingCommands }) => ({
      pendingCommands: pendingCommands.filter((other) => other !== pending),
    }));
}
