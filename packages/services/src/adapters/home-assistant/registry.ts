import { compact } from 'es-toolkit/array/compact';

import type { Room } from '../../model/smart-home';
import type { CommandChannel } from './command-channel';
import {
  areaListSchema,
  configSchema,
  type Device,
  deviceListSchema,
  type EntityEntry,
  entityEntryListSchema,
} from './schemas';

export interface Registry {
  rooms: Room[];
  /** By entity id, with `areaId` resolved. An entity can have a state but no entry. */
  entries: Map<string, EntityEntry>;
  isFahrenheit: boolean;
}

/** An entity is in its own area, else in its device's, else in the area of that device's parent. */
function resolveAreaId(entry: EntityEntry, devicesById: Map<string | undefined, Device>): string | undefined {
  const device = devicesById.get(entry.deviceId);
  return entry.areaId ?? device?.area_id ?? devicesById.get(device?.parent_device_id)?.area_id;
}

export async function fetchRegistry(channel: CommandChannel): Promise<Registry> {
  const [areas, devices, { entities }, config] = await Promise.all([
    channel.requestResult(areaListSchema, { type: 'config/area_registry/list' }),
    channel.requestResult(deviceListSchema, { type: 'config/device_registry/list' }),
    channel.requestResult(entityEntryListSchema, { type: 'config/entity_registry/list_for_display' }),
    channel.requestResult(configSchema, { type: 'get_config' }),
  ]);
  const devicesById = new Map(devices.map((device) => [device.id, device]));

  return {
    rooms: areas.map((area) => ({
      id: area.area_id,
      name: area.name,
      summarySensorIds: compact([area.temperature_entity_id, area.humidity_entity_id]),
    })),
    entries: new Map(
      entities.map((entry) => [entry.entityId, { ...entry, areaId: resolveAreaId(entry, devicesById) }]),
    ),
    isFahrenheit: config.unit_system?.temperature === '°F',
  };
}
