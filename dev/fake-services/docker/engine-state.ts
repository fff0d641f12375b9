import { createHash } from 'node:crypto';

import { invariant } from 'es-toolkit/util/invariant';

export interface LogEntry {
  source: 'stdout' | 'stderr';
  text: string;
  loggedAtMs: number;
}

/** The part of a container's `Config` that its image can supply. */
export interface ImageConfig {
  Env?: string[];
  Labels?: Record<string, string>;
  Volumes?: Record<string, object>;
  [name: string]: unknown;
}

export type PortBindings = Record<string, { HostIp?: string; HostPort: string }[]>;

export interface HostConfig {
  NetworkMode?: string;
  AutoRemove?: boolean;
  Binds?: string[];
  Mounts?: { Type: 'bind' | 'volume'; Source?: string; Target: string }[];
  PortBindings?: PortBindings;
  [name: string]: unknown;
}

export interface EndpointSettings {
  Aliases?: string[];
  IPAMConfig?: { IPv4Address?: string };
  IPAddress?: string;
}

export interface FakeContainer {
  id: string;
  name: string;
  imageId: string;
  status: 'created' | 'running' | 'paused' | 'restarting' | 'exited';
  exitCode: number;
  isOomKilled: boolean;
  health?: 'starting' | 'healthy' | 'unhealthy';
  createdAtMs: number;
  /** When it last started or exited. */
  statusChangedAtMs: number;
  /** The next five have the shapes of the Engine API. */
  config: ImageConfig & { Image: string; Tty: boolean; Labels: Record<string, string> };
  hostConfig: HostConfig;
  networks: Record<string, EndpointSettings>;
  mounts: { Type: 'bind' | 'volume'; Name?: string; Source?: string; Destination: string }[];
  ports: { IP?: string; PrivatePort: number; PublicPort?: number; Type: 'tcp' | 'udp' }[];
  /** 100 is one core. */
  cpuPercent: number;
  /** Without the page cache. */
  memoryBytes: number;
  /** What the process writes whenever it starts. */
  startupOutput: Omit<LogEntry, 'loggedAtMs'>[];
  logEntries: LogEntry[];
  /** The text of each file outside its volumes, by absolute path. */
  files: Map<string, string>;
}

export interface FakeVolume {
  name: string;
  labels: Record<string, string>;
  createdAtMs: number;
  /** The text of each file, by its path from the volume's root. */
  files: Map<string, string>;
  /** The size of the data that `files` does not model. */
  extraSizeBytes: number;
}

export interface ImageContent {
  config?: ImageConfig;
  /** Where using the image goes wrong: during the pull, in the start request, or after the start. */
  failure?: 'pull' | 'start' | 'exit' | 'unhealthy';
}

export interface FakeImage extends ImageContent {
  id: string;
  reference: string;
  /** Absent for an image that was built locally. */
  digest?: string;
}

export type EngineEvent =
  | { action: 'create' | 'start' | 'die' | 'unpause' | 'rename' | 'destroy'; container: FakeContainer }
  | { action: 'log'; container: FakeContainer; entry: LogEntry };

export interface EngineState {
  getNowMs: () => number;
  containers: FakeContainer[];
  images: FakeImage[];
  /** The digest that the registry has for each image reference. */
  registryDigests: Map<string, string>;
  contentsByDigest: Map<string, ImageContent>;
  volumes: FakeVolume[];
  networks: { name: string; driver: string }[];
  listeners: Set<(event: EngineEvent) => void>;
}

export interface ContainerOptions extends Partial<FakeContainer> {
  name: string;
  image?: string;
  hasTty?: boolean;
  stackName?: string;
  labels?: Record<string, string>;
}

export function createHexId(seed: string): string {
  return createHash('sha256').update(seed).digest('hex');
}

export function createEngineState(getNowMs = () => Date.now()): EngineState {
  return {
    getNowMs,
    containers: [],
    images: [],
    registryDigests: new Map(),
    contentsByDigest: new Map(),
    volumes: [],
    networks: [
      { name: 'bridge', driver: 'bridge' },
      { name: 'host', driver: 'host' },
      { name: 'none', driver: 'null' },
    ],
    listeners: new Set(),
  };
}

export function emitEvent(state: EngineState, event: EngineEvent): void {
  state.listeners.forEach((listener) => listener(event));
}

export function findContainer(state: EngineState, idOrName: string): FakeContainer | undefined {
  return (
    state.containers.find(({ name }) => name === idOrName) ?? state.containers.find(({ id }) => id.startsWith(idOrName))
  );
}

export function getContainer(state: EngineState, name: string): FakeContainer {
  const container = findContainer(state, name);
  invariant(container, `The fake Engine has no container ${name}`);
  return container;
}

/** Gives `reference` a newer image in the registry. */
export function publishImage(state: EngineState, reference: string, content: ImageContent = {}): string {
  const digest = `sha256:${createHexId(state.registryDigests.get(reference) ?? reference)}`;
  state.registryDigests.set(reference, digest);
  state.contentsByDigest.set(digest, content);
  return digest;
}

export function pullImage(state: EngineState, reference: string): FakeImage {
  const digest = state.registryDigests.get(reference) ?? publishImage(state, reference);
  const image = {
    id: `sha256:${createHexId(`image ${digest}`)}`,
    reference,
    digest,
    ...state.contentsByDigest.get(digest),
  };
  state.images = [...state.images.filter(({ id }) => id !== image.id), image];
  return image;
}

export function appendLog(state: EngineState, container: FakeContainer, output: Omit<LogEntry, 'loggedAtMs'>): void {
  const entry = { ...output, loggedAtMs: state.getNowMs() };
  container.logEntries.push(entry);
  emitEvent(state, { action: 'log', container, entry });
}

/** Adds a running container, unless `status` says otherwise. */
export function addContainer(state: EngineState, options: ContainerOptions): FakeContainer {
  const { image = `example/${options.name}:latest`, hasTty = false, stackName, labels, ...overrides } = options;
  const { statusChangedAtMs = state.getNowMs(), startupOutput = [] } = overrides;
  const imageId = overrides.imageId ?? pullImage(state, image).id;
  const container: FakeContainer = {
    id: createHexId(`${options.name} ${imageId}`),
    imageId,
    status: 'running',
    exitCode: 0,
    isOomKilled: false,
    createdAtMs: statusChangedAtMs,
    statusChangedAtMs,
    config: {
      Image: image,
      Tty: hasTty,
      Labels: { ...(stackName && { 'com.docker.compose.project': stackName }), ...labels },
    },
    hostConfig: { NetworkMode: 'bridge' },
    networks: { bridge: {} },
    mounts: [],
    ports: [],
    cpuPercent: 1,
    memoryBytes: 64_000_000,
    startupOutput,
    logEntries: startupOutput.map((output) => ({ ...output, loggedAtMs: statusChangedAtMs })),
    files: new Map(),
    ...overrides,
  };
  state.containers.push(container);
  emitEvent(state, { action: 'create', container });
  return container;
}

export function startContainer(state: EngineState, container: FakeContainer): void {
  container.status = 'running';
  container.exitCode = 0;
  container.isOomKilled = false;
  container.statusChangedAtMs = state.getNowMs();
  emitEvent(state, { action: 'start', container });
  container.startupOutput.forEach((output) => appendLog(state, container, output));
}

export function stopContainer(state: EngineState, container: FakeContainer, exitCode = 0): void {
  container.status = 'exited';
  container.exitCode = exitCode;
  container.statusChangedAtMs = state.getNowMs();
  emitEvent(state, { action: 'die', container });
}

/** The Engine counts a paused or restarting container as running. */
export function isRunning({ status }: FakeContainer): boolean {
  return status !== 'created' && status !== 'exited';
}
