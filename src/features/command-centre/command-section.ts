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

export type CommandCapability = Extract<
  CapabilityName,
  | 'containerHost'
  | 'hypervisor'
  | 'storageHost'
  | 'dnsBlocker'
  | 'networkController'
  | 'smartHome'
  | 'hostMonitor'
  | 'uptimeMonitor'
  | 'remoteShell'
  | 'indexerManager'
  | 'subtitleManager'
  | 'watchTracker'
>;

/** A capability's screen and sidebar entry in the Command Centre. */
export interface CommandSection {
  capability: CommandCapability;
  /** The screen's route is `src/app/<path>/index.tsx`. */
  path: string;
  /** The route is a tab without a button, `src/app/(tabs)/<path>`, so that leaving the screen does not unmount it. */
  staysMounted?: boolean;
  icon: IconComponent;
  titleId: MessageId;
  /** Replaces a title that is too long for one line of a tile. */
  tileTitleId?: MessageId;
  /** Says which services the screen needs. */
  noServiceId: MessageId;
}

/** What a section adds to the Overview. */
export interface SectionOverview {
  Tile: ComponentType<TileProps>;
  attentionSources: readonly AttentionSource[];
}

export function getSectionHref({ section, service }: TileProps): Href {
  return { pathname: `/${section.path}`, params: { serviceId: service.id } };
}
