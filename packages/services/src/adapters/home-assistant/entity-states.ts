import { z } from '@media-control/tree-shaken/zod';
import { invert } from 'es-toolkit/object/invert';

import type { BinarySensorState, ClimateMode, CoverAction, EntityState } from '../../model/smart-home';
import {
  makeOptional,
  makeOptionalList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import type { RawState } from './merge-states';

export const HVAC_MODES: Record<ClimateMode, string> = {
  off: 'off',
  heat: 'heat',
  cool: 'cool',
  heatCool: 'heat_cool',
  auto: 'auto',
  dry: 'dry',
  fanOnly: 'fan_only',
};
const CLIMATE_MODES = invert(HVAC_MODES);

/** Bits of the `supported_features` attribute. */
const FEATURES = { fan: { setSpeed: 1 }, cover: { open: 1, close: 2, setPosition: 4, stop: 8 } };
const COVER_ACTIONS: readonly CoverAction[] = ['open', 'close', 'stop'];
const ENTRANCE_CLASSES = ['door', 'garage', 'gate'];

const BINARY_SENSOR_CATEGORIES: Record<string, BinarySensorState['category']> = {
  door: 'opening',
  garage_door: 'opening',
  opening: 'opening',
  window: 'opening',
  motion: 'motion',
  occupancy: 'motion',
  carbon_monoxide: 'hazard',
  gas: 'hazard',
  moisture: 'hazard',
  smoke: 'hazard',
};

const optionalNumberSchema = makeOptional(z.number());
const commonSchema = z.object({ device_class: z.string().catch(''), supported_features: z.number().catch(0) });
const lightSchema = z.object({ brightness: z.number().catch(0), supported_color_modes: makeOptionalList(z.string()) });
const fanSchema = commonSchema.extend({ percentage: z.number().catch(0), percentage_step: optionalPositiveSchema });
const coverSchema = commonSchema.extend({ current_position: optionalNumberSchema });
const climateSchema = z.object({
  hvac_modes: makeOptionalList(z.string()),
  hvac_action: makeOptional(z.enum(['heating', 'cooling', 'idle'])),
  current_temperature: optionalNumberSchema,
});
/** A thermostat that is off, or that holds a range, has no single target. */
const climateTargetSchema = makeOptional(
  z.object({
    temperature: z.number(),
    min_temp: z.number(),
    max_temp: z.number(),
    target_temp_step: optionalPositiveSchema,
  }),
);
const sensorSchema = z.object({
  device_class: z.enum(['temperature', 'humidity', 'power', 'energy', 'battery', 'other']).catch('other'),
  unit_of_measurement: optionalTextSchema,
});
const coverStatusSchema = z.enum(['open', 'opening', 'closed', 'closing', 'unknown']).catch('unknown');
const lockStatusSchema = z.enum(['locked', 'locking', 'unlocked', 'unlocking', 'jammed', 'unknown']).catch('unknown');

interface StateSource extends RawState {
  isFahrenheit: boolean;
  fractionDigits?: number;
}

function hasValue(state: string): boolean {
  return state !== 'unknown' && state !== 'unavailable' && state !== '';
}

function mapLight({ state, attributes }: StateSource): EntityState {
  const { brightness, supported_color_modes: colorModes } = lightSchema.parse(attributes);
  const isDimmable = colorModes.some((mode) => mode !== 'onoff' && mode !== 'unknown');
  return {
    kind: 'light',
    isOn: state === 'on',
    levelPercent: isDimmable ? Math.round((brightness / 255) * 100) : undefined,
  };
}

function mapSwitch({ state }: StateSource): EntityState {
  return { kind: 'switch', isOn: state === 'on' };
}

function mapFan({ state, attributes }: StateSource): EntityState {
  const fan = fanSchema.parse(attributes);
  const hasSpeed = (fan.supported_features & FEATURES.fan.setSpeed) !== 0;
  return {
    kind: 'fan',
    isOn: state === 'on',
    levelPercent: hasSpeed ? fan.percentage : undefined,
    levelStepPercent: fan.percentage_step,
  };
}

function mapCover({ state, attributes }: StateSource): EntityState {
  const cover = coverSchema.parse(attributes);
  const hasFeature = (feature: keyof typeof FEATURES.cover): boolean =>
    (cover.supported_features & FEATURES.cover[feature]) !== 0;
  return {
    kind: 'cover',
    status: coverStatusSchema.parse(state),
    levelPercent: hasFeature('setPosition') ? cover.current_position : undefined,
    actions: COVER_ACTIONS.filter(hasFeature),
    isEntrance: ENTRANCE_CLASSES.includes(cover.device_class),
  };
}

function mapClimate({ state, attributes, isFahrenheit }: StateSource): EntityState {
  const climate = climateSchema.parse(attributes);
  const target = climateTargetSchema.parse(attributes);
  return {
    kind: 'climate',
    mode: CLIMATE_MODES[state],
    modes: climate.hvac_modes.flatMap((mode) => CLIMATE_MODES[mode] ?? []),
    activity: climate.hvac_action,
    currentTemperature: climate.current_temperature,
    target: target && {
      temperature: target.temperature,
      min: target.min_temp,
      max: target.max_temp,
      step: target.target_temp_step ?? (isFahrenheit ? 1 : 0.5),
    },
  };
}

function mapLock({ state, attributes }: StateSource): EntityState {
  const isUnlatched = state === 'open' || state === 'opening';
  return {
    kind: 'lock',
    status: isUnlatched ? 'unlocked' : lockStatusSchema.parse(state),
    requiresCode: Boolean(attributes.code_format),
  };
}

function mapSensor({ state, attributes, fractionDigits }: StateSource): EntityState {
  const { device_class: quantity, unit_of_measurement: unit } = sensorSchema.parse(attributes);
  const value = unit !== undefined && Number.isFinite(Number(state)) ? Number(state) : state;
  return { kind: 'sensor', quantity, unit, fractionDigits, value: hasValue(state) ? value : undefined };
}

function mapBinarySensor({ state, attributes }: StateSource): EntityState {
  return {
    kind: 'binarySensor',
    category: BINARY_SENSOR_CATEGORIES[commonSchema.parse(attributes).device_class] ?? 'other',
    isActive: hasValue(state) ? state === 'on' : undefined,
  };
}

/** By domain. Entities of any other domain are not shown. */
export const STATE_MAPPERS: Partial<Record<string, (source: StateSource) => EntityState>> = {
  light: mapLight,
  switch: mapSwitch,
  input_boolean: mapSwitch,
  fan: mapFan,
  cover: mapCover,
  climate: mapClimate,
  lock: mapLock,
  scene: () => ({ kind: 'scene' }),
  sensor: mapSensor,
  binary_sensor: mapBinarySensor,
};
