import type { Entity } from '@media-control/services/model/smart-home';

/** The part of an entity that decides where its card goes. */
export interface EntityPlacement extends Pick<Entity, 'id' | 'kind' | 'name' | 'roomId'> {
  /** The card's controls need two columns. */
  isWide: boolean;
}

export function getPlacement(entity: Entity): EntityPlacement {
  const { id, kind, name, roomId } = entity;
  const hasSlider = 'levelPercent' in entity && entity.levelPercent !== undefined;
  return { id, kind, name, roomId, isWide: hasSlider || kind === 'cover' || kind === 'climate' || kind === 'lock' };
}
