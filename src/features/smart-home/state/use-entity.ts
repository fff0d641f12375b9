import type { Entity } from '@media-control/services/model/smart-home';
import { applyEntityCommand } from '@media-control/services/rules/entity-command';
import { useStore } from 'zustand';

import type { HomeStore } from './home-store';

/** The entity with the expected effect of its pending command. No other entity's change renders the caller again. */
export function useEntity(store: HomeStore, id: string | undefined): Entity | undefined {
  const entity = useStore(store, ({ entitiesById }) => (id === undefined ? undefined : entitiesById.get(id)));
  const pending = useStore(store, ({ pendingCommands }) => pendingCommands.find(({ entityId }) => entityId === id));
  return entity && pending ? applyEntityCommand(entity, pending.command) : entity;
}
