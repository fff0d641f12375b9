import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit/math/range';

import { test as appTest } from '@test/browser/fixtures';
import {
  fillSshHost,
  getTerminalInput,
  getTerminalRow,
  getTerminalRows,
  openPasswordShell,
  savePasswordService,
  SSH_FORM_URL,
  typeCommand,
} from '@test/browser/terminal';
import { PROMPTED_USERNAME, SHELL_PROMPT, SSH_PASSWORD, type Sshd, startSshd } from '@test/servers/start-sshd';

import { fillField, openTab, pressButton, saveServiceForm, selectMenuItem } from './actions';

const AUTHENTICATION_ATTEMPT = 'userauth-request';
const DISCONNECTION_BEFORE_SIGN_IN = /Connection (closed|reset) by .* \[preauth\]/;

const test = appTest.extend<object, { sshd: Sshd }>({
  sshd: [
    async ({}, use) => {
      const sshd = await startSshd();
      await use(sshd);
      await sshd.stop();
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'default' });
test.use({ permissions: ['clipboard-read', 'clipboard-write'], hasTouch: true });

test.beforeEach(async ({ app, sshd }) => {
  await sshd.clearLog();
  await app.launch({ url: SSH_FORM_URL });
});

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

function chooseSignIn(page: Page, name: string) {
  return page.getByRole('dialog').getByText(name, { exact: true }).click();
}

async function saveAndTrustHost(page: Page) {
  await pressButton(page, 'Save');
  await pressButton(page, 'Trust and connect');
}

/** Returns a function that puts a finger down at, or moves it to, a point of the window, or lifts it. */
async function createTouchDispatcher(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

test('pins the host key, and authenticates to no other', async ({ page, sshd }) => {
  const firstFingerprint = sshd.getFingerprint();

  await test.step('shows the fingerprint that ssh-keygen prints', async () => {
    await savePasswordService(page, sshd);
    await expect(page.getByText(/^SHA256:/)).toHaveText(firstFingerprint);
  });

  await test.step('attempts no authentication after the key is rejected', async () => {
    await pressButton(page, 'Cancel');
    await expect.poll(sshd.readLog).toMatch(DISCONNECTION_BEFORE_SIGN_IN);
    expect(await sshd.readLog()).not.toContain(AUTHENTICATION_ATTEMPT);
  });

  await test.step('signs in by password after the key is trusted', async () => {
    await pressButton(page, 'Reconnect');
    await pressButton(page, 'Trust and connect');
    await expect(getTerminalRow(page, SHELL_PROMPT)).toBeVisible();
    expect(await sshd.readLog()).toContain(
      `${AUTHENTICATION_ATTEMPT} for user alex service ssh-connection method password`,
    );
  });

  await test.step('shows both fingerprints and attempts no authentication after the key changes', async () => {
    await selectMenuItem(page, 'More actions', 'Disconnect');
    await sshd.replaceHostKey('ecdsa');
    await sshd.clearLog();
    await pressButton(page, 'Reconnect');
    await expect(page.getByText(/^SHA256:/)).toHaveText([firstFingerprint, sshd.getFingerprint()]);
    await expect.poll(sshd.readLog).toMatch(DISCONNECTION_BEFORE_SIGN_IN);
    expect(await sshd.readLog()).not.toContain(AUTHENTICATION_ATTEMPT);
  });

  await test.step('connects once the new key is trusted in the settings', async () => {
    await pressButton(page, 'Service settings');
    await pressButton(page, 'Trust the new key');
    await pressButton(page, 'Trust');
    await saveServiceForm(page);
    await pressButton(page, 'Reconnect');
    await expect(page.getByText('Connected · key verified')).toBeVisible();
  });
});

test('proves the password in the form', async ({ page, sshd }) => {
  await test.step('shows the fingerprint before any authentication', async () => {
    await fillSshHost(page, sshd);
    await fillField(page, 'Password', 'incorrect');
    await pressButton(page, 'Test');
    await expect(page.getByText(/^SHA256:/)).toHaveText(sshd.getFingerprint());
    expect(await sshd.readLog()).not.toContain(AUTHENTICATION_ATTEMPT);
  });

  await test.step('reports a wrong password', async () => {
    await pressButton(page, 'Trust and connect');
    await expect(page.getByText('Unauthorised.')).toBeVisible();
  });

  await test.step('signs in with the corrected password', async () => {
    await fillField(page, 'Password', SSH_PASSWORD);
    await pressButton(page, 'Test again');
    await expect(page.getByText(/^\d+\sms$/)).toBeVisible();
    expect(await sshd.readLog()).toContain('Accepted password');
  });

  await test.step('opens the saved service without asking about the key again', async () => {
    await saveServiceForm(page);
    await expect(page.getByText('Connected · key verified')).toBeVisible();
  });
});

test('signs in with a generated Ed25519 key', async ({ page, sshd }) => {
  await fillSshHost(page, sshd);
  await chooseSignIn(page, 'Key');
  await pressButton(page, 'Generate a new key');
  await pressButton(page, 'Copy public key');
  await page.getByText('Public key copied').waitFor();
  await sshd.authoriseKey(await readClipboard(page));
  await saveAndTrustHost(page);

  await expect.poll(sshd.readLog).toMatch(/Accepted publickey .* ED25519/);
});

test('signs in with a pasted RSA key', async ({ page, sshd }) => {
  const privateKey = await readFile(await sshd.createAuthorisedKey('rsa'), 'utf8');
  await fillSshHost(page, sshd);
  await chooseSignIn(page, 'Key');
  await page.evaluate((text) => navigator.clipboard.writeText(text), privateKey);
  await pressButton(page, 'Paste a private key');
  await saveAndTrustHost(page);

  await expect.poll(sshd.readLog).toMatch(/Accepted publickey .* RSA/);
});

test('signs in with an imported key that has a passphrase', async ({ page, sshd }) => {
  const keyPath = await sshd.createAuthorisedKey('ed25519', 'open sesame');
  await fillSshHost(page, sshd);
  await chooseSignIn(page, 'Key');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import a key file');
  await (await fileChooser).setFiles(keyPath);
  await fillField(page, 'Passphrase', 'open sesame');
  await saveAndTrustHost(page);

  await expect.poll(sshd.readLog).toMatch(/Accepted publickey .* ED25519/);
});

test('signs in by answering a keyboard-interactive prompt', async ({ page, sshd }) => {
  await fillSshHost(page, sshd, PROMPTED_USERNAME);
  await chooseSignIn(page, 'Ask me');
  await saveAndTrustHost(page);
  await fillField(page, 'Password', SSH_PASSWORD);
  await pressButton(page, 'Continue');

  await expect.poll(sshd.readLog).toContain('Accepted keyboard-interactive/pam');
});

test('draws what the shell prints', async ({ page, sshd }) => {
  await openPasswordShell(page, sshd);

  await test.step('keeps HTML, quotes and Unicode as text', async () => {
    const text = `</script><img src=x>"');\\ é映画`;
    await typeCommand(page, `echo ${Buffer.from(`${text}\n`).toString('base64')} | base64 -d`);
    await expect(getTerminalRows(page)).toContainText([text]);
  });

  await test.step('tells stty the new size after a rotation', async () => {
    const portraitRowCount = await getTerminalRows(page).count();
    await page.setViewportSize({ width: 700, height: 560 });
    await expect(getTerminalRows(page)).not.toHaveCount(portraitRowCount);
    // One character more than stty's column count wraps exactly the last one to a row of its own.
    await typeCommand(page, `clear; set -- $(stty size); printf "%0$2dx\\nrows=$1\\n" 0`);
    await expect(getTerminalRow(page, `rows=${await getTerminalRows(page).count()}`)).toBeVisible();
    await expect(getTerminalRow(page, 'x')).toBeVisible();
  });

  await test.step('fills the screen with a pager that an arrow key scrolls', async () => {
    const rowCount = await getTerminalRows(page).count();
    await typeCommand(page, 'seq 100 | less');
    await expect(getTerminalRows(page)).toHaveText([...range(1, rowCount).map(String), ':']);
    await pressButton(page, 'Down arrow');
    await expect(getTerminalRows(page)).toHaveText([...range(2, rowCount + 1).map(String), ':']);
  });

  await test.step('restores the earlier output when the pager quits', async () => {
    await getTerminalInput(page).press('q');
    await expect(getTerminalRow(page, 'x')).toBeVisible();
  });
});

test('takes input from a touch screen', async ({ page, sshd }) => {
  await openPasswordShell(page, sshd);
  const dispatchTouch = await createTouchDispatcher(page);

  await test.step('interrupts a command with sticky Ctrl', async () => {
    await typeCommand(page, 'echo started; sleep 600');
    await getTerminalRow(page, 'started').waitFor();
    await page.getByRole('switch', { name: 'ctrl' }).click();
    await getTerminalInput(page).press('c');
    await getTerminalRow(page, SHELL_PROMPT).waitFor();
    await typeCommand(page, 'echo $?');
    await expect(getTerminalRow(page, '130')).toBeVisible();
  });

  await test.step('runs a saved command without the text left at the prompt', async () => {
    await getTerminalInput(page).pressSequentially('# ');
    await pressButton(page, 'New command');
    await fillField(page, 'Name', 'Answer');
    await fillField(page, 'Command', `echo "it's $((6 * 7))"`);
    await pressButton(page, 'Save');
    await pressButton(page, /^Answer/);
    await expect(getTerminalRow(page, "it's 42")).toBeVisible();
  });

  await test.step('copies the word under a long press', async () => {
    await typeCommand(page, "yes '/mnt/media/films other' | head -n $LINES");
    await expect(getTerminalRow(page, "it's 42")).toBeHidden();
    await dispatchTouch('touchStart', { x: 60, y: 250 });
    await page.getByRole('button', { name: 'Copy' }).waitFor();
    await dispatchTouch('touchEnd');
    await pressButton(page, 'Copy');
    await expect.poll(() => readClipboard(page)).toBe('/mnt/media/films');
  });

  await test.step('scrolls back with a drag', async () => {
    await Promise.all([dispatchTouch('touchStart', { x: 60, y: 230 }), dispatchTouch('touchMove', { x: 60, y: 350 })]);
    await dispatchTouch('touchEnd');
    await expect(getTerminalRow(page, "it's 42")).toBeVisible();
  });
});

test('keeps a shell until it ends', async ({ page, sshd }) => {
  await openPasswordShell(page, sshd);

  await test.step('survives a visit to another tab', async () => {
    await typeCommand(page, 'marker=kept');
    await pressButton(page, 'Back');
    await openTab(page, 'Library');
    await openTab(page, 'Command');
    await pressButton(page, /^Terminal/);
    await typeCommand(page, 'echo $marker');
    await expect(getTerminalRow(page, 'kept')).toBeVisible();
  });

  await test.step('survives a rekey', async () => {
    await typeCommand(page, 'head -c 3M /dev/zero; echo rekeyed');
    await expect(getTerminalRow(page, 'rekeyed')).toBeVisible();
  });

  await test.step('reports a dropped connection', async () => {
    await typeCommand(page, 'kill -9 $PPID');
    await expect(page.getByText('Connection lost')).toBeVisible();
  });

  await test.step('reconnects below the earlier output', async () => {
    await pressButton(page, 'Reconnect');
    await page.getByText('Connected · key verified').waitFor();
    await getTerminalRow(page, SHELL_PROMPT).waitFor();
    await expect(getTerminalRow(page, 'kept')).toBeVisible();
  });

  await test.step('reports an exit', async () => {
    await typeCommand(page, 'exit');
    await expect(page.getByText('The shell has ended')).toBeVisible();
  });
});
