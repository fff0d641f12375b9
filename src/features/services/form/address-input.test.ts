import { getServiceDefinition } from '@media-control/services/registry';

import { parseAddressInput, removeUserInfo } from './address-input';

const jellyfin = getServiceDefinition('jellyfin');

test.each([
  [' HTTPS://Media.example.com/ ', 'https://media.example.com'],
  ['media.example.com', 'https://media.example.com'],
  ['media.example.com:8920', 'https://media.example.com:8920'],
  ['192.168.1.20:7878', 'http://192.168.1.20:7878'],
  ['192.168.1.20:80', 'http://192.168.1.20'],
  ['http://100.101.102.103', 'http://100.101.102.103'],
])('reads "%s" as %s alone', (input, url) => {
  expect(parseAddressInput(input, jellyfin)).toEqual({ isValid: true, url, fallbackUrls: [] });
});

test.each([
  ['192.168.1.20', 'http://192.168.1.20:8096', 'http://192.168.1.20'],
  ['nas.local/jellyfin', 'http://nas.local:8096/jellyfin', 'http://nas.local/jellyfin'],
  ['[fd00::20]', 'http://[fd00::20]:8096', 'http://[fd00::20]'],
])('tries the private host "%s" on the default port, then on port 80', (input, url, fallbackUrl) => {
  expect(parseAddressInput(input, jellyfin)).toEqual({ isValid: true, url, fallbackUrls: [fallbackUrl] });
});

test('tries the root of a URL from the browser, then the page name as a base path', () => {
  expect(parseAddressInput('https://example.com/jellyfin/web/index.html#/home', jellyfin)).toMatchObject({
    url: 'https://example.com/jellyfin',
    fallbackUrls: ['https://example.com/jellyfin/web'],
  });
});

test.each([
  ['https://user:p@ss@example.com/a', 'https://example.com/a'],
  ['user:pass@nas', 'nas'],
])('removes the credentials from "%s"', (input, expectedInput) => {
  expect(removeUserInfo(input)).toBe(expectedInput);
});

test.each([
  ['proxmox', '192.168.1.20', 'https://192.168.1.20:8006'],
  ['proxmox', 'pve.lan:8006/#v1:0:18', 'https://pve.lan:8006'],
  ['truenas', 'nas.local/ui/dashboard', 'https://nas.local'],
  ['synology', '192.168.1.20', 'https://192.168.1.20:5001'],
  ['synology', '192.168.1.20:5000', 'http://192.168.1.20:5000'],
  ['unraid', 'tower.local/Main', 'http://tower.local'],
] as const)('chooses the scheme and port of %s for "%s"', (type, input, url) => {
  expect(parseAddressInput(input, getServiceDefinition(type))).toMatchObject({ url });
});

test('refuses plain HTTP for a service that requires TLS', () => {
  expect(parseAddressInput('http://nas.local', getServiceDefinition('truenas'))).toEqual({
    isValid: false,
    problem: 'tlsRequired',
  });
});
