import { findNonProductionSources } from './find-non-production-sources';

test.each([
  ['/dev/bridge.ts', 'dev/bridge.ts'],
  ['/project/test/factories.ts', 'test/factories.ts'],
  ['/src/app/index.test.tsx', 'src/app/index.test.tsx'],
])('reports %s', (source, expected) => {
  expect(findNonProductionSources(['/index.ts', source], '/project')).toEqual([expected]);
});

test.each(['/src/features/devices/device-list.tsx', '/node_modules/library/dev/index.js'])('accepts %s', (source) => {
  expect(findNonProductionSources(['/index.ts', source], '/project')).toEqual([]);
});

test('throws when the sources lack the production entry', () => {
  expect(() => findNonProductionSources(['/other/index.ts'], '/project')).toThrow('production entry');
});
