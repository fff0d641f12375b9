import type { Platform } from '@/platform/platform';

import { renderApp } from './render-app';
import { fillField, pressButton } from './screen-actions';
import { listSavedServices, LOCAL_URL } from './service-device';

async function fillRadarrForm(address = LOCAL_URL) {
  await fillField('At home', address);
  await fillField('API key', 'radarr-api-key');
}

export async function openFilledForm(platform: Platform, address?: string) {
  const app = await renderApp({ platform, initialUrl: '/services/add/radarr' });
  await fillRadarrForm(address);
  return app;
}

export async function openEditForm(platform: Platform) {
  const [service] = await listSavedServices(platform);
  return renderApp({ platform, initialUrl: `/services/edit/${String(service?.id)}` });
}

export async function addQbittorrentFromPicker() {
  await pressButton(/^qBittorrent/);
  await fillField('At home', '192.168.1.20');
  await fillField('Username', 'admin');
  await fillField('Password', 'qbittorrent-password');
  await pressButton('Save');
}
