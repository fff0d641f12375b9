import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { fillField, pressButton } from '@test/e2e/actions';
import { SHELL_PROMPT, SSH_PASSWORD, SSH_USERNAME, type Sshd } from '@test/servers/start-sshd';

export const SSH_FORM_URL = '/services/add/ssh';

export function getTerminalRows(page: Page): Locator {
  return page.frameLocator('iframe').locator('.xterm-rows > div');
}

/** The last visible row that consists of `text`. */
export function getTerminalRow(page: Page, text: string): Locator {
  return getTerminalRows(page)
    .filter({ hasText: new RegExp(`^${escapeRegExp(text).replaceAll(' ', '\\s')}\\s*$`) })
    .last();
}

export function getTerminalInput(page: Page): Locator {
  return page.frameLocator('iframe').getByRole('textbox', { name: 'Terminal input' });
}

export async function typeCommand(page: Page, command: string): Promise<void> {
  await getTerminalInput(page).focus();
  await page.keyboard.insertText(command);
  await page.keyboard.press('Enter');
}

export async function fillSshHost(page: Page, { port }: Sshd, username = SSH_USERNAME): Promise<void> {
  await fillField(page, 'Name', 'atlas');
  await fillField(page, 'At home', `127.0.0.1:${port}`);
  await fillField(page, 'Username', username);
}

export async function savePasswordService(page: Page, sshd: Sshd): Promise<void> {
  await fillSshHost(page, sshd);
  await fillField(page, 'Password', SSH_PASSWORD);
  await pressButton(page, 'Save');
}

export async function openPasswordShell(page: Page, sshd: Sshd): Promise<void> {
  await savePasswordService(page, sshd);
  await pressButton(page, 'Trust and connect');
  await expect(getTerminalRow(page, SHELL_PROMPT)).toBeVisible();
}
