import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const OUTPUT_PATH = path.join(__dirname, 'dist/page.html');
const UNUSED_MODULE_PATTERN = /^(child_process|dns|elliptic|fs|https?|net|tls|vm|zlib)$|\/poly1305\.js$/;

const unusedModulesPlugin: Plugin = {
  name: 'unused-modules',
  setup: (pluginBuild) =>
    pluginBuild.onResolve({ filter: UNUSED_MODULE_PATTERN }, () => ({
      path: path.join(__dirname, 'polyfills/unused-module.cjs'),
    })),
};

async function bundleFile(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
    target: ['safari16.4', 'chrome100'],
    loader: { '.ttf': 'dataurl' },
    // ssh2 is written for Node. It loads its optional native modules in a try block.
    alias: {
      // An alias resolves from this directory, so all packages share the one copy that globals.js extends.
      buffer: 'buffer',
      crypto: './polyfills/crypto.js',
      path: 'path-browserify',
      stream: 'readable-stream',
    },
    inject: ['./polyfills/globals.js'],
    define: { global: 'globalThis', __dirname: '""' },
    external: ['cpu-features', '*.node'],
    plugins: [unusedModulesPlugin],
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Writes one HTML file that holds its script, styles and fonts, and that may load nothing else. */
async function buildPage(): Promise<void> {
  const script = await bundleFile('src/main.ts');
  const styles = await bundleFile('src/page.css');
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; font-src data:`;

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(
    OUTPUT_PATH,
    `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styles}</style>
</head>
<body><script>${script}</script></body>
</html>
`,
  );
}

void buildPage();
