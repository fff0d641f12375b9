import { redactUrls } from './redact-urls';
import { ServiceError } from './service-error';

test.each([
  ['Fetching http://prowlarr.test:9696/1/download?apikey=secret failed', 'Fetching http://prowlarr.test:9696 failed'],
  ['udp://tracker.test/passkey/announce timed out', 'udp://tracker.test timed out'],
  ['ftp://alex:p@ssword@nas.test/film.mkv', 'ftp://nas.test'],
  ['Proxy socks5://alex:password@vpn.test:1080 refused', 'Proxy socks5://vpn.test:1080 refused'],
  ['_FAILED_https://indexer.test/get?apikey=secret', '_FAILED_https://indexer.test'],
  ['magnet:?xt=urn:btih:1&tr=https%3A%2F%2Ftracker.test%2Fpasskey is invalid', 'magnet: is invalid'],
  ['No files in /downloads/film?', 'No files in /downloads/film?'],
])('turns "%s" into "%s"', (text, expected) => {
  expect(redactUrls(text)).toBe(expected);
});

test("a ServiceError's message keeps only the origin of a URL that a server quotes", () => {
  expect(new ServiceError('rejected', 'Bad link https://indexer.test/get?apikey=secret').message).toBe(
    'Bad link https://indexer.test',
  );
});
