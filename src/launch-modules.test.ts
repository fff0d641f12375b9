import { globSync } from 'node:fs';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const PROJECT_ROOT = path.join(__dirname, '..');
const PROJECT_IMPORT = /^(\.|@\/|@media-control\/)/;

/** Metro evaluates a dynamic import on demand, and expo-router a screen when it is first shown. */
const staticImportsPlugin: Plugin = {
  name: 'static-imports',
  setup: (pluginBuild) =>
    pluginBuild.onResolve({ filter: /./ }, ({ kind, path: specifier }) =>
      kind === 'dynamic-import' || specifier.endsWith('.arb') || !PROJECT_IMPORT.test(specifier)
        ? { external: true }
        : undefined,
    ),
};

/** The project's files and the packages that the entry, the layouts and Home import statically. */
async function listLaunchModules() {
  const layoutPaths = globSync('src/app/**/_layout.tsx', { cwd: PROJECT_ROOT });
  const { metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    stdin: {
      contents: ['index.ts', ...layoutPaths, 'src/app/(tabs)/(home)/index.tsx']
        .map((filePath) => `import './${filePath}';`)
        .join('\n'),
      resolveDir: PROJECT_ROOT,
    },
    bundle: true,
    write: false,
    metafile: true,
    plugins: [staticImportsPlugin],
  });
  return Object.values(metafile.inputs)
    .flatMap(({ imports }) => imports)
    .filter(({ kind }) => kind !== 'dynamic-import')
    .map((moduleImport) => moduleImport.path);
}

let moduleNames: string[];

beforeAll(async () => {
  moduleNames = await listLaunchModules();
}, 60_000);

test.each(['src/features/home/home-screen.tsx', 'expo-image'])('opening Home loads %s', (moduleName) => {
  expect(moduleNames).toContain(moduleName);
});

test.each([
  ['terminal', /^terminal\/|features\/terminal\/|react-native-webview|react-native-tcp-socket/],
  ['player', /features\/player\/|expo-video|react-native-google-cast/],
  ['chart', /\/charts\/|d3-shape/],
])('opening Home loads no %s code', (_name, pattern) => {
  expect(moduleNames.filter((moduleName) => pattern.test(moduleName))).toEqual([]);
});
