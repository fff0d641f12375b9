export type ContainerState = 'running' | 'restarting' | 'paused' | 'stopped';

export type ContainerHealth = 'starting' | 'healthy' | 'unhealthy';

export type ContainerAction = 'start' | 'stop' | 'restart' | 'update';

/** A machine that runs containers. A manager such as Portainer has several, and a bare Engine has one. */
export interface ContainerEnvironment {
  id: string;
  /** Absent when the service does not report one. */
  name?: string;
  /** False when the manager cannot reach it, in which case its containers are not listed. */
  isReachable: boolean;
}

export interface ContainerReference {
  environmentId: string;
  containerId: string;
}

export interface PublishedPort {
  hostPort: number;
  containerPort: number;
  protocol: string;
}

export interface Container {
  /** An update may replace it, whereas `name` is stable and unique in the environment. */
  id: string;
  environmentId: string;
  name: string;
  image: string;
  /** The Compose project or the Swarm stack. */
  stackName?: string;
  state: ContainerState;
  /** Absent without a health check. */
  health?: ContainerHealth;
  /** The time since the container started or stopped, rounded as the service rounds it, so it rarely changes. */
  stateDurationSec?: number;
  /** Present when `state` is `stopped` or `restarting` and the container has run. */
  exitCode?: number;
  /** Whether the kernel killed it for lack of memory. Absent when the service does not report it. */
  isOutOfMemory?: boolean;
  ports: PublishedPort[];
  /** What the service and the credential allow for this container, whatever its `state` is. */
  allowedActions: ContainerAction[];
  /** True when the credential does not allow `streamLogs`. */
  isLogRestricted?: boolean;
}

export interface ContainerInventory {
  environments: ContainerEnvironment[];
  containers: Container[];
}

export interface ContainerStats extends ContainerReference {
  /** 100 is one core, so it can exceed 100. Absent until the service has two samples. */
  cpuPercent?: number;
  memoryBytes: number;
  memoryLimitBytes?: number;
}

/**
 * Why an available update must not be applied from the app.
 * - `noManager`: nothing on the server would finish the update if the phone were suspended.
 * - `anonymousVolumes`: the manager would recreate the container with empty ones.
 * - `autoRemove`: stopping deletes the container, so there would be nothing to roll back to.
 * - `orchestrated`: Swarm or systemd owns the container.
 * - `sharedNetwork`: other containers use its network namespace, and would lose it.
 * - `carriesConnection`: the container is the service that would perform the update.
 */
export type UpdateBlocker =
  'noManager' | 'anonymousVolumes' | 'autoRemove' | 'orchestrated' | 'sharedNetwork' | 'carriesConnection';

/** A container whose image reference points to a newer image than the one that it runs. */
export interface ContainerUpdate extends ContainerReference {
  blocker?: UpdateBlocker;
}

export interface LogLine {
  /** Without the line terminator. ANSI escape sequences are kept. */
  text: string;
  /** `stdout` when the service cannot tell, as with a TTY. */
  source: 'stdout' | 'stderr';
  loggedAtMs?: number;
}

export interface LogStreamOptions extends ContainerReference {
  /** How many existing lines to deliver before the new ones. */
  tailLineCount: number;
  signal: AbortSignal;
  /** Called once, before the first lines, when the service has accepted the request. */
  onOpen: () => void;
  onLines: (lines: LogLine[]) => void;
}

interface InventoryStreamOptions {
  signal: AbortSignal;
  onOpen: () => void;
  onInventory: (inventory: ContainerInventory) => void;
  onUpdates: (updates: ContainerUpdate[]) => void;
}

/** An action resolves when it has finished on the server, and succeeds when there was nothing to do. */
export interface ContainerHost {
  /** Includes the stopped containers. */
  listContainers(): Promise<ContainerInventory>;
  /** Polled for the running containers on screen. A container without figures is left out. */
  listContainerStats(options: { containers: ContainerReference[] }): Promise<ContainerStats[]>;
  /** May contact image registries, so it is called far less often than `listContainers`. */
  listContainerUpdates(): Promise<ContainerUpdate[]>;
  /** Follows the log, by polling if it must. Settles when `signal` aborts or the server ends the stream. */
  streamLogs(options: LogStreamOptions): Promise<void>;
  /** Also resumes a paused container. */
  startContainer(container: ContainerReference): Promise<void>;
  stopContainer(container: ContainerReference): Promise<void>;
  restartContainer(container: ContainerReference): Promise<void>;
  /** Pulls the image and recreates the container on the server. Needs the action `update` and no `blocker`. */
  updateContainer(container: ContainerReference): Promise<void>;
  /** For a service that pushes changes: delivers the whole inventory after each one, until `signal` aborts. */
  streamInventory?(options: InventoryStreamOptions): Promise<void>;
}

export function getContainerReference(container: Container): ContainerReference {
  return { environmentId: container.environmentId, containerId: container.id };
}

export function getReferenceKey({ environmentId, containerId }: ContainerReference): string {
  return `${environmentId}:${containerId}`;
}
