import { FAKE_SSH_CODE, startFakeSshServer } from '@test/fakes/start-fake-ssh-server';

import { defineScenes } from '../define-scenes';
import { fillField, pressControl, relaunchApp, revealText, type Step } from '../steps';

const url = '/terminal';
const formScene = { url: '/services/add/ssh', seed: null };

/** A worker runs one scene at a time. */
let server: Awaited<ReturnType<typeof startFakeSshServer>>;

const waitForPrompt: Step = ({ page }) => page.frameLocator('iframe').getByText('alex@atlas').first().waitFor();

const fillForm: Step[] = [
  async (context) => {
    server = await context.servers.addServer(startFakeSshServer());
    await fillField('sshForm.port', String(server.port))(context);
  },
  fillField('serviceForm.name', 'atlas'),
  fillField('serviceForm.address.local', '127.0.0.1'),
  fillField('serviceForm.credential.username', 'alex'),
  pressControl('serviceForm.credential.sshPrompts'),
];
const generateKey = [...fillForm, pressControl('serviceForm.credential.sshKey'), pressControl('sshForm.key.generate')];
const testKey = [...generateKey, pressControl('serviceForm.test'), revealText('hostKey.trust')];
const saveService = [
  ...fillForm,
  pressControl('common.save'),
  revealText('hostKey.trust'),
  relaunchApp(url),
  revealText('hostKey.trust'),
];
const trustHost = [...saveService, pressControl('hostKey.trust'), revealText('terminal.challenge.message')];
const enterCode = (code: string) => [
  ...trustHost,
  fillField(/^Verification code/, code),
  pressControl('common.continue'),
];
const openShell = [...enterCode(FAKE_SSH_CODE), waitForPrompt];
const dropConnection = [...openShell, () => server.dropConnections(), revealText('terminal.reconnect')];
const changeHostKey = [
  ...dropConnection,
  () => server.replaceHostKey(),
  pressControl('terminal.reconnect'),
  revealText('hostKey.changed.title'),
];

defineScenes('terminal', {
  sample: { url, steps: [waitForPrompt] },
  selection: {
    url,
    steps: [
      waitForPrompt,

      pressControl('terminal.key.ctrl'),
      pressControl('common.moreActions'),
      pressControl('terminal.selectAll'),
    ],
  },
  editCommands: { url, steps: [waitForPrompt, pressControl('common.edit')] },
  commandEditor: { url, steps: [waitForPrompt, pressControl('common.edit'), pressControl(/^Jellyfin log/)] },
  form: { ...formScene, steps: [pressControl('serviceForm.credential.sshKey')] },
  generatedKey: { ...formScene, steps: [...generateKey, revealText(/authorized_keys/)] },
  testHostKey: { ...formScene, steps: testKey },
  testRefused: {
    ...formScene,
    steps: [
      ...testKey,
      pressControl('hostKey.trust'),
      fillField(/^Verification code/, '0'),
      pressControl('common.continue'),
      revealText('serviceForm.testAgain'),
      revealText(/authorized_keys/),
    ],
  },
  unknownHostKey: { ...formScene, steps: saveService },
  challenge: { ...formScene, steps: trustHost },
  refused: { ...formScene, steps: [...enterCode('0'), revealText('terminal.reconnect')] },
  noCommands: { ...formScene, steps: openShell },
  connectionLost: { ...formScene, steps: dropConnection },
  changedHostKey: { ...formScene, steps: changeHostKey },
  hostKeySettings: {
    ...formScene,
    steps: [...changeHostKey, pressControl('terminal.openSettings'), revealText('hostKey.replace')],
  },
  offline: { ...formScene, steps: [...saveService, () => server.stop(), relaunchApp(url), revealText('remedy.retry')] },
  noService: { url, seed: ['jellyfin'] },
});
