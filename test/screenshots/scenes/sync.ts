import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import versionOneBackup from '@/features/sync/backup/fixtures/version-1.json';
import { createFakeWebDav, WEBDAV_CREDENTIALS } from '@test/fakes/fake-webdav';
import { closeServers, listenOnLoopback } from '@test/servers/pinned-tls/start-https-server';

import { defineScenes } from '../define-scenes';
import { fillField, pressControl, relaunchApp, revealText, type Step, waitForText, waitForTextRemoval } from '../steps';

const PASSPHRASE = 'orbit maple lantern crème';

function submitSetup(options?: Parameters<typeof createFakeWebDav>[0]): Step[] {
  const enterAddress: Step = async (context) => {
    const listener = getRequestListener(createFakeWebDav(options).app.fetch, { overrideGlobalObjects: false });
    const port = await listenOnLoopback(createServer((request, response) => void listener(request, response)));
    await context.servers.addServer(Promise.resolve({ stop: closeServers }));
    await fillField('sync.address', `http://127.0.0.1:${port}`)(context);
  };
  return [
    pressControl('sync.toggle'),
    enterAddress,
    fillField('serviceForm.credential.username', WEBDAV_CREDENTIALS.username),
    fillField('serviceForm.credential.password', WEBDAV_CREDENTIALS.password),
    fillField('passphrase.label', PASSPHRASE),
    fillField('passphrase.confirmation', PASSPHRASE),
    pressControl('sync.enable'),
  ];
}

function chooseFile(text: string): Step[] {
  const answerFileChooser: Step = async (context) => {
    const [fileChooser] = await Promise.all([
      context.page.waitForEvent('filechooser'),
      pressControl('backup.choose')(context),
    ]);
    await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  };
  return [pressControl('backup.restore'), answerFileChooser];
}

const url = '/sync';
const backupText = JSON.stringify(versionOneBackup);

defineScenes('sync', {
  off: { url },
  mismatch: {
    url,
    steps: [
      pressControl('sync.toggle'),
      fillField('sync.address', 'https://nas.localhost/dav'),
      fillField('passphrase.label', 'orbit maple 42'),
      fillField('passphrase.confirmation', 'orbit maple 24'),
      pressControl('sync.enable'),
      revealText('passphrase.mismatch'),
    ],
  },
  unsafeServer: {
    url,
    steps: [...submitSetup({ honoursPreconditions: false }), revealText('serviceError.noConditionalWrites.message')],
  },
  on: {
    url,
    seed: ['radarr'],
    steps: [...submitSetup(), waitForText('sync.enabled'), waitForTextRemoval('sync.enabled')],
  },
  unreachable: {
    url,
    seed: ['radarr'],
    steps: [...submitSetup(), revealText('sync.upToDate'), closeServers, relaunchApp(), revealText('remedy.retry')],
  },
  export: { url, steps: [pressControl('backup.export'), fillField('passphrase.label', PASSPHRASE)] },
  chooseFile: { url, seed: null, steps: [pressControl('backup.restore')] },
  damagedFile: {
    url,
    seed: null,
    steps: [...chooseFile(backupText.slice(0, 400)), revealText('backup.chooseAnother')],
  },
  unlock: { url, seed: null, steps: [...chooseFile(backupText), revealText('backup.unlock.title')] },
  preview: {
    url,
    seed: null,
    steps: [
      ...chooseFile(backupText),
      fillField('passphrase.label', PASSPHRASE),
      pressControl('common.continue'),
      revealText('backup.preview.message'),
    ],
  },
});
