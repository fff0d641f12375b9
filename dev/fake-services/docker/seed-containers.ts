import { millisecondsInDay } from 'date-fns/constants';

import { addContainer, type ContainerOptions, type EngineState, publishImage } from './engine-state';
import { ensureVolume } from './volumes';

const WEB_SERVICES = [
  {
    name: 'jellyfin',
    image: 'jellyfin/jellyfin:latest',
    port: 8096,
    configSizeMb: 4_200,
    cpuPercent: 14,
    memoryBytes: 1_100_000_000,
  },
  { name: 'qbittorrent', image: 'lscr.io/linuxserver/qbittorrent:latest', port: 8080, configSizeMb: 18, cpuPercent: 6 },
  { name: 'radarr', image: 'lscr.io/linuxserver/radarr:latest', port: 7878, configSizeMb: 860 },
  { name: 'seerr', image: 'ghcr.io/seerr-team/seerr:latest', port: 5055, configSizeMb: 42 },
  { name: 'sonarr', image: 'lscr.io/linuxserver/sonarr:latest', port: 8989, configSizeMb: 610 },
];

/** A media stack with one available update, a container that ran out of memory, and one with a TTY. */
export function seedContainers(state: EngineState): void {
  const statusChangedAtMs = state.getNowMs() - 6 * millisecondsInDay;
  const seedContainer = (options: ContainerOptions): void => {
    addContainer(state, { statusChangedAtMs, ...options });
  };

  for (const { port, configSizeMb, ...service } of WEB_SERVICES) {
    const volumeName = `media_${service.name}-config`;
    const configDirectory = service.name === 'seerr' ? '/app/config' : '/config';
    ensureVolume(state, volumeName, {
      labels: { 'com.docker.compose.project': 'media' },
      createdAtMs: statusChangedAtMs,
      extraSizeBytes: configSizeMb * 1_000_000,
    });
    seedContainer({
      ...service,
      stackName: 'media',
      health: 'healthy',
      hostConfig: {
        NetworkMode: 'bridge',
        Binds: [`${volumeName}:${configDirectory}`],
        PortBindings: { [`${port}/tcp`]: [{ HostPort: String(10_000 + port) }] },
      },
      mounts: [{ Type: 'volume', Name: volumeName, Destination: configDirectory }],
      ports: [{ IP: '0.0.0.0', PrivatePort: port, PublicPort: 10_000 + port, Type: 'tcp' }],
      startupOutput: [
        { source: 'stdout', text: `Starting ${service.name}` },
        { source: 'stdout', text: `\u001B[32mINFO\u001B[0m Listening on port ${port}` },
      ],
    });
  }
  seedContainer({
    name: 'thumbnailer',
    status: 'exited',
    exitCode: 137,
    isOomKilled: true,
    startupOutput: [{ source: 'stderr', text: 'Allocating 4 GiB for the frame cache' }],
  });
  seedContainer({ name: 'toolbox', image: 'busybox:latest', hasTty: true });
  publishImage(state, 'jellyfin/jellyfin:latest');
}

/** Adds running containers named `worker-001` and so on, ten to a stack. */
export function seedExtraContainers(state: EngineState, containerCount: number): void {
  for (let index = 0; index < containerCount; index += 1) {
    addContainer(state, {
      name: `worker-${String(index + 1).padStart(3, '0')}`,
      image: 'example/worker:latest',
      statusChangedAtMs: state.getNowMs() - 3 * millisecondsInDay,
      stackName: `pool-${String(Math.floor(index / 10) + 1).padStart(2, '0')}`,
    });
  }
}
