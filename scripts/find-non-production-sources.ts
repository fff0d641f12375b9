const NON_PRODUCTION_PATH = /^(dev|test)\/|^(src|packages)\/.*\.test\.tsx?$/;

/** `sources` is a source map's list. Metro writes each as an absolute path, or from `projectRoot` with a leading slash. */
export function findNonProductionSources(sources: string[], projectRoot: string): string[] {
  const relativePaths = sources.map((source) =>
    source.startsWith(`${projectRoot}/`) ? source.slice(projectRoot.length + 1) : source.replace(/^\//, ''),
  );
  // Without this check, a change of path format would make every bundle pass.
  if (!relativePaths.includes('index.ts')) {
    throw new Error(`sources must contain the production entry, index.ts, relative to ${projectRoot}`);
  }
  return relativePaths.filter((relativePath) => NON_PRODUCTION_PATH.test(relativePath));
}
