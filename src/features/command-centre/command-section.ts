import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import type { Service } from '@/database/schema/services';
import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';

import type { AttentionSource } from './overview/attention-source';

export interface TileProps {
  section: CommandSection;
  service: Service;
}

/** A capability's part of the Command Centre: its screen, its sidebar entry and its share of the Overview. */
export interface CommandSection {
  capability: CapabilityName;
  /** The screen's route is `src/app/<path>/index.tsx`. */
  path: string;
  /** The route is a tab without a button, `src/app/(tabs)/<path>`, so that leaving the screen does not unmount it. */
  staysMounted?: boolean;
  icon: IconComponent;
  titleId: MessageId;
  /** Says which services the screen needs. */
  noServiceId: MessageId;
  Tile: ComponentType<TileProps>;
  attentionSources: readonly AttentionSource[];
}

export function getSectionHref({ section, service }: TileProps): Href {
  return { pathname: `/${section.path}`, params: { serviceId: service.id } };
}
