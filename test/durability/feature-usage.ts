import { PERMISSIONS } from '@media-control/companion-protocol/permissions';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { invariant } from 'es-toolkit/util/invariant';

import type { Runtime } from '@/connections/runtime';
import { saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import { checkAlertsOnce } from '@/features/alerts/delivery/check-alerts-once';
import { connectServices } from '@/features/alerts/sources/connect-services';
import { checkStack } from '@/features/doctor/findings/finding-store';
import { formatInviteCode } from '@/features/family/invite/invite-code';
import { joinFamily, leaveFamily } from '@/features/family/member/membership';
import { setFamilyPin } from '@/features/family/setup/family-actions';
import { discoveryQuery } from '@/features/scanner/import/discovery-query';
import { pairCompanion } from '@/features/scanner/pairing/pair-companion';
import { runConnectionTest } from '@/features/services/connection-test/run-connection-test';
import { createDraftFromReport } from '@/features/services/connection-test/test-report';
import { createEmptyFormValues, readConnectionSettings } from '@/features/services/form/form-values';
import { createBackupFile } from '@/features/sync/backup/backup-file';
import { enableSync } from '@/features/sync/engine/enable-sync';
import { runSync } from '@/features/sync/engine/run-sync';
import { readSyncConfiguration } from '@/features/sync/engine/sync-configuration';

import { createAlertContext, saveNtfyPreferences } from '../alert-preferences';
import { decodePairingCode } from '../companion/decode-pairing-code';
import { createCompanionPlatform } from '../companion-platform';
import { createFamily, loadFirstMember } from '../family';
import { SSH_DRAFT } from '../ssh-platform';
import { startTestRuntime } from '../start-test-runtime';
import { PASSPHRASE, restoreText } from '../sync-devices';
import { createWebDavNetwork, WEBDAV_BACKEND, WEBDAV_URL } from '../webdav-network';
import { preparePersistedQueries } from './persisted-queries';
import { createSecretRecorder } from './secret-recorder';

type Fixture = Awaited<ReturnType<typeof createCompanionPlatform>>;

/** Uses one feature, and resolves to the secrets that it involved. */
type Step = (runtime: Runtime, fixture: Fixture) => Promise<string[]>;

const saveAddressWithUserinfo: Step = async (runtime, { stack }) => {
  const { apiKey = '' } = stack.services.radarr.credentials;
  const values = createEmptyFormValues('radarr');
  const settings = readConnectionSettings('radarr', {
    ...values,
    local: { ...values.local, input: 'http://alex:userinfo%2Fpassword@radarr.test' },
    credentials: { ...values.credentials, apiKey },
  });
  await saveService(runtime, createDraftFromReport('Radarr', await runConnectionTest(runtime, settings)));
  return [apiKey, 'userinfo/password'];
};

const discoverServices: Step = async (runtime, { stack, companion, getContainer }) => {
  getContainer('radarr').config.Env = ['DATABASE_PASSWORD=environment-secret'];
  const code = decodePairingCode(await companion.createPairingCode());
  const service = await pairCompanion(runtime, code, [...PERMISSIONS]);
  await runtime.queryClient.query(discoveryQuery.getOptions(runtime, { service, parameters: {} }));
  const { token = '' } = (await readServiceSecrets(runtime.platform.secretStore, service.secretRef))?.credentials ?? {};
  return ['environment-secret', code.token, token, ...Object.values(stack.services.sonarr.credentials)];
};

const browseServices: Step = async (runtime, { stack }) => {
  for (const service of runtime.store.getState().services) {
    const runQueries = await preparePersistedQueries(runtime, service);
    await runQueries();
  }
  return [stack.services.seerr, stack.services.jellyfin].flatMap(({ credentials }) => Object.values(credentials));
};

const diagnoseDownloads: Step = async (runtime, { stack }) => {
  const download = stack.state.queue.find(({ importError }) => importError !== undefined);
  invariant(download, 'The queue has no blocked import');
  download.importError = 'Not found: http://indexer.test/get?apikey=indexer-key udp://tracker.test/tracker-passkey/a';
  await checkStack(runtime, 0);
  return ['indexer-key', 'tracker-passkey'];
};

const receiveAlerts: Step = async (runtime) => {
  const context = createAlertContext(runtime);
  await connectServices(
    context,
    context.services.filter(({ type }) => type === 'radarr'),
  );
  await saveNtfyPreferences(runtime, { ntfyToken: 'tk_ntfy-token' });
  await checkAlertsOnce(runtime, context.i18n);
  return ['tk_ntfy-token'];
};

const saveSshKey: Step = async (runtime) => {
  const sshKey = { privateKey: 'ssh-private-key', passphrase: 'ssh-passphrase' };
  await saveService(runtime, {
    ...SSH_DRAFT,
    authKind: 'sshKey',
    secrets: { credentials: { username: 'alex' }, sshKey },
  });
  return Object.values(sshKey);
};

const inviteFamilyMember: Step = async (runtime) => {
  const pin = '739164';
  await createFamily(runtime, { proxy: { customHeaders: { 'x-access': 'member-proxy-key' } } });
  await setFamilyPin(runtime, pin);
  const { invite } = await loadFirstMember(runtime);
  await joinFamily(runtime, invite);
  await leaveFamily(runtime, pin);
  const signIns = invite.services.flatMap(
    ({ secrets: { credentials } }) => credentials.token ?? credentials.password ?? [],
  );
  // The quotes keep the digits of a timestamp or an id from matching.
  return [`"${pin}"`, invite.pinHash.digest, formatInviteCode(invite), 'member-proxy-key', ...signIns];
};

const syncAndRestoreRecords: Step = async (runtime) => {
  await enableSync(runtime, { backend: WEBDAV_BACKEND, passphrase: PASSPHRASE });
  await restoreText(runtime, (await createBackupFile(runtime, PASSPHRASE)).text);
  const configuration = await readSyncConfiguration(runtime);
  invariant(configuration, 'Sync is off after enableSync');
  return [PASSPHRASE, WEBDAV_BACKEND.password, configuration.key.keyBase64];
};

const STEPS = [
  saveAddressWithUserinfo,
  discoverServices,
  browseServices,
  diagnoseDownloads,
  receiveAlerts,
  saveSshKey,
  inviteFamilyMember,
  syncAndRestoreRecords,
];

/** Runs every feature that handles a secret on one device, and ends with a sync that the server refuses. */
export async function runEveryFeature() {
  const fixture = await createCompanionPlatform({ savedTypes: ['seerr', 'jellyfin', 'qbittorrent', 'docker'] });
  const { platform } = fixture;
  const stackTransport = platform.httpTransport;
  const webDav = createWebDavNetwork();
  platform.httpTransport = (request) =>
    request.url.startsWith(WEBDAV_URL) ? webDav.httpTransport(request) : stackTransport(request);
  const recorder = createSecretRecorder(platform);
  const runtime = await startTestRuntime(platform);

  const secrets: string[] = [];
  for (const runStep of STEPS) {
    secrets.push(...(await runStep(runtime, fixture)));
  }
  webDav.server.credentials.password = 'changed';
  const [syncError] = await attemptAsync(() => runSync(runtime));
  return { ...recorder, secrets, errors: [syncError] };
}
