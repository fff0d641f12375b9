import type {
  BinarySensorState,
  ClimateState,
  Entity,
  LockState,
  SensorState,
} from '@media-control/services/model/smart-home';

import type { MessageId } from '@/i18n/catalog';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import type { Tone } from '@/ui/theme/themes';

const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

const BINARY_SENSOR_LABELS: Record<BinarySensorState['category'], Record<'active' | 'inactive', MessageId>> = {
  opening: { active: 'smartHome.status.open', inactive: 'smartHome.status.closed' },
  motion: { active: 'smartHome.status.detected', inactive: 'smartHome.status.clear' },
  hazard: { active: 'smartHome.status.alarm', inactive: 'smartHome.status.clear' },
  other: { active: 'smartHome.status.on', inactive: 'smartHome.status.off' },
};

const LOCK_TONES: Record<LockState['status'], Tone> = {
  locked: 'success',
  locking: 'accent',
  unlocking: 'accent',
  unlocked: 'warning',
  jammed: 'danger',
  unknown: 'neutral',
};

/** "21.5°" */
export function formatDegrees(temperature: number, { formatNumber }: I18n): string {
  return `${formatNumber(temperature, { maximumFractionDigits: 1 })}°`;
}

function describeLevel(statusId: MessageId, levelPercent: number | undefined, i18n: I18n): string {
  return joinDetails([i18n.formatMessage(statusId), levelPercent ? i18n.formatPercent(levelPercent / 100) : undefined]);
}

function describeClimate({ mode, activity, currentTemperature }: ClimateState, i18n: I18n): string {
  const modeLabel = mode && i18n.formatMessage(`smartHome.mode.${mode}`);
  return joinDetails([
    activity && mode !== 'off' ? i18n.formatMessage(`smartHome.status.${activity}`) : modeLabel,
    currentTemperature === undefined
      ? undefined
      : i18n.formatMessage('smartHome.currentTemperature', { temperature: formatDegrees(currentTemperature, i18n) }),
  ]);
}

function describeSensor({ value, unit = '', fractionDigits }: SensorState, i18n: I18n): string {
  if (value === undefined) {
    return i18n.formatMessage('smartHome.status.unknown');
  }
  if (typeof value === 'string') {
    const instantMs = ISO_TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : NaN;
    return Number.isNaN(instantMs) ? value : joinDetails([i18n.formatDate(instantMs), i18n.formatTime(instantMs)]);
  }
  const digits = { minimumFractionDigits: fractionDigits ?? 0, maximumFractionDigits: fractionDigits ?? 2 };
  return unit === '%'
    ? i18n.formatNumber(value / 100, { ...digits, style: 'percent' })
    : `${i18n.formatNumber(value, digits)}\u00A0${unit}`;
}

function describeBinarySensor({ category, isActive }: BinarySensorState, { formatMessage }: I18n): string {
  return isActive === undefined
    ? formatMessage('smartHome.status.unknown')
    : formatMessage(BINARY_SENSOR_LABELS[category][isActive ? 'active' : 'inactive']);
}

/** The entity's state in words: "On · 68%". */
export function describeEntity(entity: Entity, i18n: I18n): string {
  if (!entity.isAvailable) {
    return i18n.formatMessage('smartHome.status.unavailable');
  }
  switch (entity.kind) {
    case 'light':
    case 'switch':
    case 'fan':
      return entity.isOn
        ? describeLevel('smartHome.status.on', entity.levelPercent, i18n)
        : i18n.formatMessage('smartHome.status.off');
    case 'cover':
      return describeLevel(`smartHome.status.${entity.status}`, entity.levelPercent, i18n);
    case 'climate':
      return describeClimate(entity, i18n);
    case 'lock':
      return i18n.formatMessage(`smartHome.status.${entity.status}`);
    case 'scene':
      return i18n.formatMessage('smartHome.scene');
    case 'sensor':
      return describeSensor(entity, i18n);
    case 'binarySensor':
      return describeBinarySensor(entity, i18n);
  }
}

function isEntityActive(entity: Entity): boolean {
  switch (entity.kind) {
    case 'light':
    case 'switch':
    case 'fan':
      return entity.isOn;
    case 'cover':
      return entity.status !== 'closed' && entity.status !== 'unknown';
    case 'climate':
      return entity.mode !== undefined && entity.mode !== 'off';
    case 'binarySensor':
      return entity.isActive === true;
    case 'lock':
    case 'scene':
    case 'sensor':
      return false;
  }
}

export function getEntityTone(entity: Entity): Tone {
  if (entity.kind === 'lock') {
    return LOCK_TONES[entity.status];
  }
  if (!isEntityActive(entity)) {
    return 'neutral';
  }
  if (entity.kind === 'binarySensor' && entity.category === 'hazard') {
    return 'danger';
  }
  return entity.kind === 'climate' && entity.activity === 'heating' ? 'warning' : 'accent';
}
