import type { ClimateState, CoverState, Entity, EntityCommand, LockState, PowerState } from '../model/smart-home';

function getPowerChange(command: EntityCommand): Partial<PowerState> {
  if (command.type === 'setLevel') {
    return { isOn: command.levelPercent > 0, levelPercent: command.levelPercent };
  }
  return command.type === 'setPower' ? { isOn: command.isOn } : {};
}

function getCoverChange({ status, levelPercent = 100 }: CoverState, command: EntityCommand): Partial<CoverState> {
  if (command.type === 'setLevel') {
    return { levelPercent: command.levelPercent };
  }
  if (command.type !== 'moveCover' || command.action === 'stop') {
    return {};
  }
  if (command.action === 'close') {
    return status === 'closed' ? {} : { status: 'closing' };
  }
  return status === 'open' && levelPercent === 100 ? {} : { status: 'opening' };
}

function getClimateChange({ target }: ClimateState, command: EntityCommand): Partial<ClimateState> {
  if (command.type === 'setTemperature' && target) {
    return { target: { ...target, temperature: command.temperature } };
  }
  return command.type === 'setClimateMode' ? { mode: command.mode } : {};
}

function getLockChange({ status }: LockState, command: EntityCommand): Partial<LockState> {
  if (command.type !== 'setLocked' || status === (command.isLocked ? 'locked' : 'unlocked')) {
    return {};
  }
  return { status: command.isLocked ? 'locking' : 'unlocking' };
}

/**
 * Returns `entity` as it is expected to be once it has accepted `command`. A lock or a cover is only expected to be
 * moving: that it has arrived is for the device to report.
 */
export function applyEntityCommand(entity: Entity, command: EntityCommand): Entity {
  switch (entity.kind) {
    case 'light':
    case 'switch':
    case 'fan':
      return { ...entity, ...getPowerChange(command) };
    case 'cover':
      return { ...entity, ...getCoverChange(entity, command) };
    case 'climate':
      return { ...entity, ...getClimateChange(entity, command) };
    case 'lock':
      return { ...entity, ...getLockChange(entity, command) };
    case 'scene':
    case 'sensor':
    case 'binarySensor':
      return entity;
  }
}
