import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function selectMenuItem(page: Page, menuName: string, itemName: string): Promise<void> {
  await pressButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Goes from Onboarding to a completed form for qBittorrent. */
export async function fillQbittorrentForm(page: Page, url: string, credentials: BasicCredentials): Promise<void> {
  await pressButton(page, 'Add a service');
  await pressButton(page, /^qBittorrent/);
  await fillField(page, 'At home', url);
  await fillField(page, 'Username', credentials.username);
  await fillField(page, 'Password', credentials.password);
}

export async function saveServiceForm(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
