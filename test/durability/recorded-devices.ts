import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ExecuteSql } from '@/platform/sqlite/execute-sql';
import { createFakeStack } from '@dev/fake-services/fake-stack';

import { createFakeEntitlementProvider, createFakePlatform, PRO_ENTITLEMENT } from '../fakes/create-fake-platform';
import { createFakeStackTransport } from '../fakes/fake-stack-transport';
import { createFakeWebDav } from '../fakes/fake-webdav';
import { WEBDAV_URL } from '../webdav-network';

type Statement = Parameters<ExecuteSql>;

/** What a kill leaves of one device. */
interface DeviceSnapshot {
  committedStatements: Statement[];
  secrets: Map<string, string>;
}

interface Snapshot {
  phone: DeviceSnapshot;
  tablet: DeviceSnapshot;
  webDavFiles: ReturnType<typeof createFakeWebDav>['files'];
}

export type Devices = Awaited<ReturnType<typeof createRecordedDevices>>;

/** The only service that answers. */
export const RADARR_URL = 'http://192.168.1.20:7878';

const { radarr } = createFakeStack().services;

async function createRecordedDevice(snapshot: DeviceSnapshot | undefined, onWrite: () => void) {
  const platform = createFakePlatform({ entitlementProvider: createFakeEntitlementProvider(PRO_ENTITLEMENT) });
  const { executeSql, secretStore, secrets } = platform;
  let committedStatements = snapshot?.committedStatements ?? [];
  let pendingStatements: Statement[] = [];
  let isInTransaction = false;
  await Promise.all(committedStatements.map((statement) => executeSql(...statement)));
  snapshot?.secrets.forEach((value, key) => secrets.set(key, value));

  function recordStatement(statement: Statement) {
    const [sql] = statement;
    if (sql === 'begin') {
      isInTransaction = true;
    } else if (sql === 'commit' || sql === 'rollback') {
      isInTransaction = false;
    }
    pendingStatements.push(statement);
    if (!isInTransaction) {
      committedStatements = [...committedStatements, ...pendingStatements];
      pendingStatements = [];
    }
    onWrite();
  }

  platform.executeSql = async (sql, parameters) => {
    const rows = await executeSql(sql, parameters);
    if (!sql.startsWith('select')) {
      recordStatement([sql, parameters]);
    }
    return rows;
  };
  platform.secretStore = {
    readSecret: (key) => secretStore.readSecret(key),
    writeSecret: (key, value) => secretStore.writeSecret(key, value).then(onWrite),
    deleteSecret: (key) => secretStore.deleteSecret(key).then(onWrite),
  };
  return { platform, takeSnapshot: (): DeviceSnapshot => ({ committedStatements, secrets: new Map(secrets) }) };
}

/**
 * Creates two devices that share a WebDAV server, either new or as in `initialSnapshot`.
 * After each SQL statement, change to a secure store and request, `snapshots` gains what a kill at that moment would
 * leave: no later code has run, in a catch or finally block either, and an open transaction is rolled back.
 */
export async function createRecordedDevices(initialSnapshot?: Snapshot) {
  const snapshots: Snapshot[] = [];
  const webDav = createFakeWebDav();
  initialSnapshot?.webDavFiles.forEach((file, path) => webDav.files.set(path, file));
  const phone = await createRecordedDevice(initialSnapshot?.phone, recordSnapshot);
  const tablet = await createRecordedDevice(initialSnapshot?.tablet, recordSnapshot);

  function recordSnapshot() {
    const snapshot = { phone: phone.takeSnapshot(), tablet: tablet.takeSnapshot(), webDavFiles: new Map(webDav.files) };
    if (!isEqual(snapshot, snapshots.at(-1))) {
      snapshots.push(snapshot);
    }
  }

  const { transport } = createFakeStackTransport({ [RADARR_URL]: radarr, [WEBDAV_URL]: webDav });
  for (const { platform } of [phone, tablet]) {
    platform.httpTransport = (request) => transport(request).finally(recordSnapshot);
  }
  return { phone: phone.platform, tablet: tablet.platform, snapshots };
}
