import * as fc from 'fast-check';

import { isPrivateUrl, parseServiceUrl } from './service-url';

const definition = { pathSegments: ['web', 'api'] };

describe('parseServiceUrl', () => {
  test.each([
    [' HTTPS://Media.example.com/ ', 'https://media.example.com'],
    ['http://nas:8096\r\n', 'http://nas:8096'],
    ['media.example.com:8920', 'https://media.example.com:8920'],
    ['media.example.com', 'https://media.example.com'],
    ['192.168.1.20:7878', 'http://192.168.1.20:7878'],
    ['192.168.1.20:8920', 'https://192.168.1.20:8920'],
    ['nas.local:7878/radarr/', 'http://nas.local:7878/radarr'],
    ['[fd00::20]:7878', 'http://[fd00::20]:7878'],
    ['https://media.example.com/jellyfin/web/#/home', 'https://media.example.com/jellyfin'],
    ['https://media.example.com//Radarr//api/v3?apikey=1', 'https://media.example.com/Radarr'],
  ])('reads %j as %s', (input, expectedUrl) => {
    expect(parseServiceUrl(input, definition)).toEqual({ isValid: true, url: expectedUrl });
  });

  test.each([
    ['https://sam:p%40ss@host', 'p@ss'],
    ['https://sam:100%@host', '100%'],
    ['https://sam:pässword@host', 'pässword'],
  ])('moves the user information of %s to the proxy credentials', (input, password) => {
    expect(parseServiceUrl(input, definition)).toEqual({
      isValid: true,
      url: 'https://host',
      proxyCredentials: { username: 'sam', password },
    });
  });

  test.each([
    ['', 'malformed'],
    ['my server', 'malformed'],
    ['nas:99999', 'malformed'],
    ['http//nas', 'malformed'],
    ['ftp://nas', 'unsupportedScheme'],
  ])('refuses %j as %s', (input, problem) => {
    expect(parseServiceUrl(input, definition)).toEqual({ isValid: false, problem });
  });

  test('refuses an address of more than 2,048 characters', () => {
    expect(parseServiceUrl('a'.repeat(2049), definition)).toEqual({ isValid: false, problem: 'tooLong' });
  });

  test('never throws', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (input) => {
        expect(() => parseServiceUrl(input, definition)).not.toThrow();
      }),
    );
  });

  test('gives the same result with surrounding white space and a trailing slash', async () => {
    await fc.assert(
      fc.property(fc.webUrl(), (url) => {
        expect(parseServiceUrl(` ${url}/\n`, definition)).toEqual(parseServiceUrl(url, definition));
      }),
    );
  });
});

test.each([
  ['http://100.101.102.103', true],
  ['http://10.0.0.2', true],
  ['http://nas', true],
  ['http://nas.tail1234.ts.net', true],
  ['http://[fd00::20]', true],
  ['http://100.128.0.1', false],
  ['http://10.example.com', false],
])('isPrivateUrl(%s) is %s', (url, expected) => {
  expect(isPrivateUrl(url)).toBe(expected);
});
