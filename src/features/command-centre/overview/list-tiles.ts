import { sortBy } from 'es-toolkit/array/sortBy';

import type { Service } from '@/database/schema/services';

import type { TileProps } from '../command-section';
import { listSectionServices } from '../section-services';
import { COMMAND_SECTIONS } from '../sections';

/** One tile for each service and capability. Every capability appears once before any appears again. */
export function listTiles(services: Service[]): TileProps[] {
  const indexedTiles = COMMAND_SECTIONS.flatMap((section) =>
    listSectionServices(services, section.capability).map((service, serviceIndex) => ({
      serviceIndex,
      tile: { section, service },
    })),
  );
  return sortBy(indexedTiles, ['serviceIndex']).map(({ tile }) => tile);
}
