import { sortBy } from 'es-toolkit';

import { hasCapability } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

import type { TileProps } from '../command-section';
import { COMMAND_SECTIONS } from '../sections';

/** One tile for each service and capability. Every capability appears once before any appears again. */
export function listTiles(services: Service[]): TileProps[] {
  const indexedTiles = COMMAND_SECTIONS.flatMap((section) =>
    services
      .filter((service) => hasCapability(service, section.capability))
      .map((service, serviceIndex) => ({ serviceIndex, tile: { section, service } })),
  );
  return sortBy(indexedTiles, ['serviceIndex']).map(({ tile }) => tile);
}
