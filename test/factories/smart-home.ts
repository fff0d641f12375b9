import type { Entity, EntityState } from '@media-control/services/model/smart-home';

export function createEntity(state: EntityState, id = 'entity-1'): Entity {
  return { ...state, id, name: id, isAvailable: true };
}
