import type { EntityCommand } from '@media-control/services/model/smart-home';
import type { ReactNode } from 'react';

import { useEntity } from '../state/use-entity';
import type { HomeControls } from '../state/use-home-controls';
import { CardFrame } from './card-frame';
import { ClimateCard } from './climate-card';
import { CoverCard } from './cover-card';
import { LockCard } from './lock-card';
import { PowerCard } from './power-card';
import { SceneCard } from './scene-card';

interface EntityCardProps {
  entityId: string;
  isFullWidth: boolean;
  controls: HomeControls;
}

export function EntityCard({ entityId, isFullWidth, controls }: EntityCardProps): ReactNode {
  const entity = useEntity(controls.store, entityId);
  if (!entity) {
    return null;
  }
  const props = {
    isFullWidth,
    isDisabled: controls.isDisabled || !entity.isAvailable,
    onCommand: (command: EntityCommand) => controls.sendCommand(entityId, command),
  };

  switch (entity.kind) {
    case 'light':
    case 'switch':
    case 'fan':
      return <PowerCard {...props} entity={entity} />;
    case 'cover':
      return <CoverCard {...props} entity={entity} />;
    case 'climate':
      return <ClimateCard {...props} entity={entity} />;
    case 'lock':
      return <LockCard {...props} entity={entity} />;
    case 'scene':
      return <SceneCard {...props} entity={entity} />;
    case 'sensor':
    case 'binarySensor':
      return <CardFrame isFullWidth={isFullWidth} entity={entity} />;
  }
}
