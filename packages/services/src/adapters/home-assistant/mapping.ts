import type { Entity, EntityCommand } from '../../model/smart-home';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';
import type { Command } from './command-channel';
import { HVAC_MODES, STATE_MAPPERS } from './entity-states';
import type { RawState } from './merge-states';
import type { Registry } from './registry';

interface ServiceCall {
  service: string;
  service_data?: Record<string, unknown>;
}

function getDomain(entityId: string): string {
  return entityId.slice(0, entityId.indexOf('.'));
}

/** Returns undefined for an entity that is hidden or has no counterpart in the model. */
export function mapEntity(id: string, rawState: RawState, { entries, isFahrenheit }: Registry): Entity | undefined {
  const entry = entries.get(id);
  const mapState = STATE_MAPPERS[getDomain(id)];
  if (!mapState || entry?.isHidden) {
    return undefined;
  }
  return {
    id,
    name: optionalTextSchema.parse(rawState.attributes.friendly_name) ?? id,
    roomId: entry?.areaId,
    isAvailable: rawState.state !== 'unavailable',
    ...mapState({ ...rawState, isFahrenheit, fractionDigits: entry?.fractionDigits }),
  };
}

function getLevelCall(domain: string, levelPercent: number): ServiceCall {
  switch (domain) {
    case 'fan':
      return { service: 'set_percentage', service_data: { percentage: levelPercent } };
    case 'cover':
      return { service: 'set_cover_position', service_data: { position: levelPercent } };
    default:
      // A brightness of 0 turns the light off.
      return { service: 'turn_on', service_data: { brightness_pct: levelPercent } };
  }
}

function getServiceCall(domain: string, command: EntityCommand): ServiceCall {
  switch (command.type) {
    case 'setPower':
      return { service: command.isOn ? 'turn_on' : 'turn_off' };
    case 'setLevel':
      return getLevelCall(domain, command.levelPercent);
    case 'moveCover':
      return { service: `${command.action}_cover` };
    case 'setClimateMode':
      return { service: 'set_hvac_mode', service_data: { hvac_mode: HVAC_MODES[command.mode] } };
    case 'setTemperature':
      return { service: 'set_temperature', service_data: { temperature: command.temperature } };
    case 'setLocked':
      return { service: command.isLocked ? 'lock' : 'unlock' };
    case 'activateScene':
      return { service: 'turn_on' };
  }
}

export function mapCommand(entityId: string, command: EntityCommand): Command {
  const domain = getDomain(entityId);
  return { type: 'call_service', domain, target: { entity_id: entityId }, ...getServiceCall(domain, command) };
}
