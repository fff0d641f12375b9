import { runSync } from '@/features/sync/engine/run-sync';

import { runEarlierLaunch } from '../connected-platform';
import { openMemorySqlite } from '../fakes/memory-sqlite';
import { ATOMIC_SCENARIOS, SYNC_SCENARIO, SYNC_SETUP_SCENARIO } from './kill-scenarios';
import { inspectSnapshots, readDeviceState, recordOperation, resumeOperation } from './kill-trials';
import { createRecordedDevices, type Devices } from './recorded-devices';

jest.setTimeout(60_000);

// A repeated operation must store the same timestamps.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

test.each(Object.entries(ATOMIC_SCENARIOS))(
  'a kill while %s leaves the new state, or the old one from which it can be repeated',
  async (_name, scenario) => {
    const { oldState, snapshots, newState } = await recordOperation(scenario);

    const results = await inspectSnapshots(snapshots, ({ phone }) => resumeOperation(phone, scenario, oldState));

    expect(results).toEqual([
      { persistedState: oldState, finalState: newState },
      { persistedState: newState, finalState: newState },
    ]);
  },
);

test('a kill during the migration lets the next launch create the whole schema', async () => {
  const readSchema = ({ phone }: Devices) =>
    runEarlierLaunch(phone, () => phone.executeSql('select sql from sqlite_schema', []));
  const devices = await createRecordedDevices();

  const expectedSchema = await readSchema(devices);

  expect(await inspectSnapshots(devices.snapshots, readSchema)).toEqual([expectedSchema]);
});

test('a kill during sync setup leaves the old or the merged records, and sync on only with the merged ones', async () => {
  const { oldState, snapshots, newState } = await recordOperation(SYNC_SETUP_SCENARIO);
  const mergedState = { ...newState, syncBackend: undefined, secretCount: newState.secretCount - 1 };

  const states = await inspectSnapshots(snapshots, ({ phone }) => readDeviceState(phone));

  expect(states).toEqual([oldState, mergedState, newState]);
});

test.each([
  ['a sync', SYNC_SCENARIO],
  ['sync setup', SYNC_SETUP_SCENARIO],
])(
  'both devices converge when the second one syncs between a kill during %s and its repetition',
  async (_name, scenario) => {
    const { snapshots, newState } = await recordOperation(scenario);

    const results = await inspectSnapshots(snapshots, async ({ phone, tablet }) => {
      await runEarlierLaunch(tablet, runSync);
      await runEarlierLaunch(phone, scenario.runOperation);
      await runEarlierLaunch(tablet, runSync);
      return [(await readDeviceState(phone)).records, (await readDeviceState(tablet)).records];
    });

    expect(results).toEqual([[newState.records, newState.records]]);
  },
);

test('the first launch deletes the secrets that an earlier installation left in the secure store', async () => {
  const devices = await createRecordedDevices();
  await SYNC_SCENARIO.prepareDevices?.(devices);

  await readDeviceState({ ...devices.phone, executeSql: openMemorySqlite() });

  expect([...devices.phone.secrets.keys()]).toEqual(['device-id']);
});
