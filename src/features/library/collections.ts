import type { CapabilityName } from '@media-control/services/model/capabilities';

import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';

/** A kind of media, other than films and series, that Library leads to while a service has `capability`. */
export interface Collection {
  capability: CapabilityName;
  /** The screen's route is `src/app/<path>/index.tsx`. */
  path: string;
  icon: IconComponent;
  titleId: MessageId;
  /** Says which services the screen needs. */
  noServiceId: MessageId;
}

/** In the order of the sidebar and of Library's links. */
export const COLLECTIONS: readonly Collection[] = [];
