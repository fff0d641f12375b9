import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';

import { createFormValues, type FormInput } from '@test/service-form';

import { createServiceFormSchema } from './form-schema';

function listIssues(input: FormInput, type: ServiceType = 'radarr') {
  const schema = createServiceFormSchema(getServiceDefinition(type), (id) => id.replace('serviceValidation.', ''));
  const issues = schema.safeParse(createFormValues(type, input)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function createHeaderInput(...headers: [string, string][]): FormInput {
  return { proxy: { headers: headers.map(([name, value]) => ({ name, value })) } };
}

test.each<[string, FormInput]>([
  ['only a remote address', { local: '', remote: 'example.com' }],
  ['a key with a trailing newline', { credentials: { apiKey: 'key\n' } }],
  ['empty fields of another authKind', { credentials: { username: '', password: '' } }],
  ['an empty header row', createHeaderInput(['', ''])],
])('accepts %s', (_description, input) => {
  expect(listIssues(input)).toEqual([]);
});

test.each<[string, FormInput]>([
  ['name: required', { name: ' ' }],
  ['local.input: noAddress', { local: ' ' }],
  ['local.input: malformed', { local: 'my server' }],
  ['remote.input: unsupportedScheme', { remote: 'ftp://example.com' }],
  ['credentials.apiKey: required', { credentials: { apiKey: ' ' } }],
  ['credentials.apiKey: notAscii', { credentials: { apiKey: 'clé' } }],
  ['credentials.apiKey: tooLong', { credentials: { apiKey: 'k'.repeat(2049) } }],
  ['proxy.username: required', { proxy: { password: 'secret' } }],
  ['proxy.username: colon', { proxy: { username: 'a:b' } }],
  ['proxy.headers.0.name: headerName', createHeaderInput(['X Token:', 'a'])],
  ['proxy.headers.0.name: reservedHeader', createHeaderInput(['Host', 'a'])],
  ['proxy.headers.0.name: required', createHeaderInput(['', 'a'])],
  ['proxy.headers.0.value: required', createHeaderInput(['X-Token', ''])],
  ['proxy.headers.0.value: notAscii', createHeaderInput(['X-Token', 'a\r\nb'])],
  ['proxy.headers.1.name: duplicateHeader', createHeaderInput(['X-Token', 'a'], ['x-token', 'b'])],
])('reports %s', (expectedIssue, input) => {
  expect(listIssues(input)).toEqual([expectedIssue]);
});

test.each<[ServiceType, string[]]>([
  ['jellyfin', []],
  ['qbittorrent', ['credentials.password: required']],
])('an empty %s password has the issues %j', (type, expectedIssues) => {
  expect(listIssues({ credentials: { password: '' } }, type)).toEqual(expectedIssues);
});
