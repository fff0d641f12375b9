import { connectHomeAssistant } from '@test/adapters/home-assistant';
import type { FakeHome } from '@test/fakes/fake-home-assistant';

import type { EntityCommand } from '../../model/smart-home';

const LAMP_STATES = { 'light.lamp': { s: 'on', a: {} } };

async function listEntities(home: Partial<FakeHome>) {
  return (await connectHomeAssistant(home).smartHome.getSnapshot()).entities;
}

test.each([
  ['its own area', { ai: 'hall', di: 'hub' }, 'hall'],
  ['the area of its device', { di: 'hub' }, 'kitchen'],
  ['the area of the parent device', { di: 'child' }, 'kitchen'],
  ['no room', {}, undefined],
])('puts an entity in %s', async (_description, entry, roomId) => {
  const devices = [
    { id: 'hub', area_id: 'kitchen' },
    { id: 'child', area_id: null, parent_device_id: 'hub' },
  ];

  expect(
    await listEntities({ states: LAMP_STATES, devices, entities: [{ ei: 'light.lamp', ...entry }] }),
  ).toMatchObject([{ roomId }]);
});

test.each([{ hb: true }, { ec: 0 }, { ec: 1 }])('hides an entity whose entry has %j', async (entry) => {
  expect(await listEntities({ states: LAMP_STATES, entities: [{ ei: 'light.lamp', ...entry }] })).toEqual([]);
});

test('omits an unsupported domain', async () => {
  expect(await listEntities({ states: { 'sun.sun': { s: 'above_horizon', a: {} } } })).toEqual([]);
});

test('lists an area with its chosen sensors', async () => {
  const areas = [{ area_id: 'hall', name: 'Hall', temperature_entity_id: 'sensor.hall', humidity_entity_id: null }];

  const { rooms } = await connectHomeAssistant({ areas }).smartHome.getSnapshot();

  expect(rooms).toEqual([{ id: 'hall', name: 'Hall', summarySensorIds: ['sensor.hall'] }]);
});

test.each<[string, string, Record<string, unknown>, object]>([
  ['light.a', 'on', { brightness: 173, supported_color_modes: ['color_temp'] }, { isOn: true, levelPercent: 68 }],
  ['light.a', 'off', { brightness: null, supported_color_modes: ['brightness'] }, { isOn: false, levelPercent: 0 }],
  ['light.a', 'on', { supported_color_modes: ['onoff'] }, { levelPercent: undefined }],
  ['switch.a', 'unavailable', { friendly_name: 'Kettle' }, { name: 'Kettle', isAvailable: false }],
  [
    'fan.a',
    'on',
    { supported_features: 49, percentage: 50, percentage_step: 25 },
    { levelPercent: 50, levelStepPercent: 25 },
  ],
  [
    'cover.a',
    'open',
    { supported_features: 15, current_position: 60 },
    { levelPercent: 60, actions: ['open', 'close', 'stop'] },
  ],
  [
    'cover.a',
    'closed',
    { supported_features: 3, device_class: 'garage' },
    { actions: ['open', 'close'], isEntrance: true },
  ],
  [
    'climate.a',
    'heat',
    { temperature: 21, min_temp: 7, max_temp: 30 },
    { target: { temperature: 21, min: 7, max: 30, step: 0.5 } },
  ],
  [
    'climate.a',
    'heat_cool',
    { temperature: null, hvac_modes: ['off', 'heat_cool'] },
    { modes: ['off', 'heatCool'], target: undefined },
  ],
  ['lock.a', 'unknown', { code_format: '^\\d{4}$' }, { status: 'unknown', requiresCode: true }],
  ['scene.a', 'unknown', {}, { kind: 'scene', isAvailable: true }],
  [
    'sensor.a',
    '21.5',
    { device_class: 'temperature', unit_of_measurement: '°C' },
    { quantity: 'temperature', value: 21.5 },
  ],
  ['sensor.a', 'unknown', { unit_of_measurement: 'W' }, { value: undefined }],
  ['binary_sensor.a', 'on', { device_class: 'smoke' }, { category: 'hazard', isActive: true }],
  ['binary_sensor.a', 'unknown', { device_class: 'smoke' }, { isActive: undefined }],
])('maps %s in state %s with attributes %j', async (entityId, state, attributes, expectedEntity) => {
  expect(await listEntities({ states: { [entityId]: { s: state, a: attributes } } })).toMatchObject([expectedEntity]);
});

test.each<[string, EntityCommand, object]>([
  ['input_boolean', { type: 'setPower', isOn: true }, { service: 'turn_on' }],
  ['light', { type: 'setPower', isOn: false }, { service: 'turn_off' }],
  ['light', { type: 'setLevel', levelPercent: 40 }, { service: 'turn_on', service_data: { brightness_pct: 40 } }],
  ['fan', { type: 'setLevel', levelPercent: 40 }, { service: 'set_percentage', service_data: { percentage: 40 } }],
  ['cover', { type: 'setLevel', levelPercent: 40 }, { service: 'set_cover_position', service_data: { position: 40 } }],
  ['cover', { type: 'moveCover', action: 'stop' }, { service: 'stop_cover' }],
  [
    'climate',
    { type: 'setTemperature', temperature: 19.5 },
    { service: 'set_temperature', service_data: { temperature: 19.5 } },
  ],
  [
    'climate',
    { type: 'setClimateMode', mode: 'fanOnly' },
    { service: 'set_hvac_mode', service_data: { hvac_mode: 'fan_only' } },
  ],
  ['lock', { type: 'setLocked', isLocked: false }, { service: 'unlock' }],
  ['scene', { type: 'activateScene' }, { service: 'turn_on' }],
])('calls the %s service for %j', async (domain, command, expectedCall) => {
  const { smartHome, server } = connectHomeAssistant();

  await smartHome.sendCommand({ entityId: `${domain}.a`, command });

  expect(server.serviceCalls).toMatchObject([{ domain, target: { entity_id: `${domain}.a` }, ...expectedCall }]);
});
