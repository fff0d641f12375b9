import { type FakeContainer, isRunning } from './engine-state';

const CORE_COUNT = 4;
const HOST_MEMORY_BYTES = 16 * 1024 ** 3;
const PAGE_CACHE_BYTES = 8 * 1024 ** 2;
const NANOSECONDS_PER_MS = 1_000_000;

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1_000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.round(minutes / 60);
  if (seconds < 60) {
    return seconds < 1 ? 'Less than a second' : `${seconds} second${seconds === 1 ? '' : 's'}`;
  }
  if (minutes < 60) {
    return minutes === 1 ? 'About a minute' : `${minutes} minutes`;
  }
  if (hours < 48) {
    return hours === 1 ? 'About an hour' : `${hours} hours`;
  }
  return `${Math.floor(hours / 24)} days`;
}

function formatStatus({ status, exitCode, health, statusChangedAtMs }: FakeContainer, nowMs: number): string {
  const duration = formatDuration(nowMs - statusChangedAtMs);
  const healthText = health === 'starting' ? 'health: starting' : health;
  return {
    created: 'Created',
    running: healthText ? `Up ${duration} (${healthText})` : `Up ${duration}`,
    paused: `Up ${duration} (Paused)`,
    restarting: `Restarting (${exitCode}) ${duration} ago`,
    exited: `Exited (${exitCode}) ${duration} ago`,
  }[status];
}

export function createSummaryResource(container: FakeContainer, nowMs: number): object {
  return {
    Id: container.id,
    Names: [`/${container.name}`],
    Image: container.config.Image,
    ImageID: container.imageId,
    Created: Math.floor(container.createdAtMs / 1_000),
    Ports: isRunning(container) ? container.ports : [],
    Labels: container.config.Labels,
    State: container.status,
    Status: formatStatus(container, nowMs),
    HostConfig: { NetworkMode: container.hostConfig.NetworkMode },
    NetworkSettings: { Networks: container.networks },
    Mounts: container.mounts,
  };
}

export function createInspectResource(container: FakeContainer): object {
  const { status, health } = container;
  return {
    Id: container.id,
    Name: `/${container.name}`,
    Created: new Date(container.createdAtMs).toISOString(),
    Image: container.imageId,
    RestartCount: 0,
    State: {
      Status: status,
      Running: isRunning(container),
      Paused: status === 'paused',
      Restarting: status === 'restarting',
      OOMKilled: container.isOomKilled,
      ExitCode: container.exitCode,
      Health: health && { Status: health },
    },
    Config: container.config,
    HostConfig: container.hostConfig,
    NetworkSettings: { Networks: container.networks },
    Mounts: container.mounts,
  };
}

/** A one-shot sample, which has no previous CPU figures. */
export function createStatsResource(container: FakeContainer, nowMs: number): object {
  const emptyCpuStats = { cpu_usage: { total_usage: 0 } };
  const sample = { id: container.id, name: `/${container.name}`, precpu_stats: emptyCpuStats };
  if (!isRunning(container)) {
    return { ...sample, cpu_stats: emptyCpuStats, memory_stats: {} };
  }
  const uptimeNs = (nowMs - container.statusChangedAtMs) * NANOSECONDS_PER_MS;
  return {
    ...sample,
    read: new Date(nowMs).toISOString(),
    cpu_stats: {
      cpu_usage: { total_usage: Math.round((uptimeNs * container.cpuPercent) / 100) },
      system_cpu_usage: (nowMs - container.createdAtMs) * NANOSECONDS_PER_MS * CORE_COUNT,
      online_cpus: CORE_COUNT,
    },
    memory_stats: {
      usage: container.memoryBytes + PAGE_CACHE_BYTES,
      limit: HOST_MEMORY_BYTES,
      stats: { inactive_file: PAGE_CACHE_BYTES },
    },
  };
}
