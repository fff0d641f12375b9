import { parseQuery } from './parse-query';

function parseConnection(url: string, secrets: object = {}) {
  return parseQuery(['transmission', url, 'testConnection'], JSON.stringify(secrets)).connection;
}

test('normalises the URL as the form does', () => {
  expect(parseConnection(' NAS:9091/transmission/web/ ').url).toBe('http://nas:9091');
});

test("turns the URL's user information into proxy credentials", () => {
  expect(parseConnection('https://ada:secret@nas')).toMatchObject({
    url: 'https://nas',
    proxyCredentials: { username: 'ada', password: 'secret' },
  });
});

test('trims every credential but the password', () => {
  const { credentials } = parseConnection('nas', { username: 'ada\n', password: ' secret ' });

  expect(credentials).toEqual({ username: 'ada', password: ' secret ' });
});

test('reads custom headers', () => {
  expect(parseConnection('nas', { customHeaders: { 'X-Access': 'key' } }).customHeaders).toEqual({ 'X-Access': 'key' });
});

test("reads a fingerprint in OpenSSL's format", () => {
  const { fingerprint } = parseConnection('https://nas', { certificateFingerprint: `${'AB:'.repeat(31)}AB` });

  expect(fingerprint).toBe('ab'.repeat(32));
});

test.each([
  [['radarr'], 'Expected the arguments TYPE URL METHOD [JSON]'],
  [['Radarr', 'nas', 'testConnection'], /^TYPE must be one of .*radarr.*; got "Radarr"$/],
  [['radarr', 'ftp://nas', 'testConnection'], /^URL must be .*unsupportedScheme/],
  [['radarr', 'nas', 'testConnection', '{query}'], 'JSON must be a JSON object'],
  [['radarr', 'nas', 'testConnection', '[]'], 'JSON must be a JSON object'],
])('names the mistake in the arguments %j', (commandArguments, expectedMessage) => {
  expect(() => parseQuery(commandArguments, '')).toThrow(expectedMessage);
});

test.each([
  ['secret', /^SERVICE_CREDENTIALS must be a JSON object, such as \{"name":"value"\}$/],
  ['{"apikey":"secret"}', /apikey.*Its keys are apiKey, .*password/],
  ['{"password":1234}', 'password: Invalid input: expected string'],
  ['{"certificateFingerprint":"ab"}', '64 hexadecimal digits'],
])('names the mistake in SERVICE_CREDENTIALS=%s', (secretsJson, expectedMessage) => {
  expect(() => parseQuery(['radarr', 'nas', 'testConnection'], secretsJson)).toThrow(expectedMessage);
});

test('gives a bare host the default port and then port 80, as the form does', () => {
  expect(parseQuery(['radarr', 'nas', 'testConnection'], '')).toMatchObject({
    connection: { url: 'http://nas:7878' },
    fallbackUrls: ['http://nas'],
  });
});
