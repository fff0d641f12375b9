import type { EngineState, FakeContainer, FakeVolume } from './engine-state';

/** Creates the volume unless it exists, as mounting it by name does. */
export function ensureVolume(state: EngineState, name: string, overrides: Partial<FakeVolume> = {}): void {
  if (!state.volumes.some((volume) => volume.name === name)) {
    state.volumes.push({
      name,
      labels: {},
      createdAtMs: state.getNowMs(),
      files: new Map(),
      extraSizeBytes: 0,
      ...overrides,
    });
  }
}

function locateFile(
  state: EngineState,
  container: FakeContainer,
  path: string,
): { files: Map<string, string>; key: string } {
  const mount = container.mounts.find(({ Destination }) => path.startsWith(`${Destination}/`));
  const volume = state.volumes.find(({ name }) => name === mount?.Name);
  return mount && volume
    ? { files: volume.files, key: path.slice(mount.Destination.length) }
    : { files: container.files, key: path };
}

export function readContainerFile(state: EngineState, container: FakeContainer, path: string): string | undefined {
  const { files, key } = locateFile(state, container, path);
  return files.get(key);
}

export function writeContainerFile(state: EngineState, container: FakeContainer, path: string, text: string): void {
  const { files, key } = locateFile(state, container, path);
  files.set(key, text);
}
