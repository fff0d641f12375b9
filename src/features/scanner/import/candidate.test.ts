import { createCandidate } from '@test/factories/discovery';

import { createCandidateFormValues, listCandidates } from './candidate';

test('leaves out a service type that the app lacks', () => {
  expect(listCandidates([{ ...createCandidate(), type: 'future-service' }])).toEqual([]);
});

test('names the only service of a type after its product', () => {
  expect(listCandidates([createCandidate({ containerName: 'media-radarr-1' })])).toMatchObject([{ name: 'Radarr' }]);
});

test('names several services of one type after their containers', () => {
  const services = [createCandidate({ containerName: 'radarr' }), createCandidate({ containerName: 'radarr-4k' })];

  expect(listCandidates(services)).toMatchObject([{ name: 'radarr' }, { name: 'radarr-4k' }]);
});

test.each([
  { url: 'http://192.168.1.20:7878', route: 'local' },
  { url: 'https://media.example.com/radarr', route: 'remote' },
])('fills the $route address with $url', ({ url, route }) => {
  expect(createCandidateFormValues(createCandidate({ url }))).toMatchObject({ [route]: { input: url } });
});
