import type {
  ClimateState,
  Entity,
  EntityState,
  HomeSnapshot,
  SensorState,
} from '@media-control/services/model/smart-home';
import { kebabCase } from 'es-toolkit/string/kebabCase';

function createThermometer(value: number): SensorState {
  return { kind: 'sensor', quantity: 'temperature', value, unit: '°C', fractionDigits: 1 };
}

function createHygrometer(value: number): SensorState {
  return { kind: 'sensor', quantity: 'humidity', value, unit: '%', fractionDigits: 0 };
}

const RADIATOR: ClimateState = {
  kind: 'climate',
  mode: 'heat',
  modes: ['off', 'heat', 'auto'],
  activity: 'heating',
  currentTemperature: 20,
  target: { temperature: 21, min: 7, max: 30, step: 0.5 },
};

const STATES_BY_ROOM: Record<string, Record<string, EntityState>> = {
  'Living room': {
    Temperature: createThermometer(21.5),
    Humidity: createHygrometer(44),
    'Ceiling light': { kind: 'light', isOn: true, levelPercent: 68 },
    'Floor lamp': { kind: 'light', isOn: true },
    Television: { kind: 'switch', isOn: false },
    'Film night': { kind: 'scene' },
  },
  Kitchen: {
    Temperature: createThermometer(20),
    Worktop: { kind: 'light', isOn: true },
    'Coffee maker': { kind: 'switch', isOn: false },
    Radiator: RADIATOR,
  },
  Office: {
    Temperature: createThermometer(22.8),
    'Desk lamp': { kind: 'light', isOn: true, levelPercent: 90 },
    'Desk fan': { kind: 'fan', isOn: true, levelPercent: 25, levelStepPercent: 25 },
    'Server rack': { kind: 'sensor', quantity: 'power', value: 142, unit: 'W', fractionDigits: 0 },
    Window: { kind: 'binarySensor', category: 'opening', isActive: false },
  },
  Bedroom: {
    Temperature: createThermometer(18.5),
    Humidity: createHygrometer(51),
    'Bedside lamp': { kind: 'light', isOn: false, levelPercent: 30 },
    Blind: { kind: 'cover', status: 'open', levelPercent: 60, actions: ['open', 'close', 'stop'], isEntrance: false },
  },
  Hall: {
    'Porch light': { kind: 'light', isOn: true },
    'Front door': { kind: 'lock', status: 'locked', requiresCode: false },
    Motion: { kind: 'binarySensor', category: 'motion', isActive: false },
    'Smoke alarm': { kind: 'binarySensor', category: 'hazard', isActive: false },
  },
};

function createEntities(roomId: string, statesByName: Record<string, EntityState>): Entity[] {
  return Object.entries(statesByName).map(([name, state]) => ({
    ...state,
    id: `${roomId}.${kebabCase(name)}`,
    name,
    roomId,
    isAvailable: true,
  }));
}

export const SCENE_HOME: HomeSnapshot = {
  rooms: Object.keys(STATES_BY_ROOM).map((name) => {
    const id = kebabCase(name);
    return { id, name, summarySensorIds: [`${id}.temperature`, `${id}.humidity`] };
  }),
  entities: Object.entries(STATES_BY_ROOM).flatMap(([roomName, states]) => createEntities(kebabCase(roomName), states)),
};
