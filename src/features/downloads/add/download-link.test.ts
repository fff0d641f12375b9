import { downloadLinkSchema } from './download-link';

const MAGNET_LINK = `magnet:?xt=urn:btih:${'a1'.repeat(20)}`;

test.each([
  MAGNET_LINK,
  `magnet:?dn=Whorl&xt=urn:btih:${'B7'.repeat(16)}&tr=udp://tracker.example.org`,
  `magnet:?xt=urn:btmh:1220${'a1'.repeat(32)}`,
  'http://indexer:9696/1/download?link=abc',
])('accepts %s between spaces', (link) => {
  expect(downloadLinkSchema.parse(` ${link}\n`)).toBe(link);
});

test.each([
  '',
  'Whorl season 2',
  MAGNET_LINK.slice(0, -1),
  `${MAGNET_LINK}&dn=Whorl\n${MAGNET_LINK}`,
  'https://example.org/a.nzb\nhttps://example.org/b.nzb',
  'file:///downloads/a.torrent',
  '/downloads/a.torrent',
])('refuses %j', (link) => {
  expect(downloadLinkSchema.safeParse(link).success).toBe(false);
});
