import type { Container } from '@media-control/services/model/container-host';
import { minutesInDay } from 'date-fns/constants';

export interface SceneContainer extends Pick<Container, 'name' | 'image' | 'exitCode' | 'isOutOfMemory'> {
  /** The time since it started or, with an `exitCode`, stopped. */
  ageMinutes: number;
  cpuPercent: number;
  memoryMegabytes: number;
  port?: number;
  hasHealthCheck?: boolean;
  hasUpdate?: boolean;
}

function defineContainer(name: string, image: string, details: Partial<SceneContainer>): SceneContainer {
  return { name, image, ageMinutes: 6 * minutesInDay, cpuPercent: 0.3, memoryMegabytes: 60, ...details };
}

const healthy = { hasHealthCheck: true };
const photoDefaults = { ...healthy, ageMinutes: 9 * minutesInDay };

export const CONTAINERS_BY_STACK: Record<string, SceneContainer[]> = {
  media: [
    defineContainer('jellyfin', 'jellyfin/jellyfin:latest', {
      ...healthy,
      cpuPercent: 14.2,
      memoryMegabytes: 1_100,
      port: 8096,
      hasUpdate: true,
    }),
    defineContainer('qbittorrent', 'linuxserver/qbittorrent', { cpuPercent: 6, memoryMegabytes: 412, port: 8080 }),
    defineContainer('radarr', 'linuxserver/radarr', { memoryMegabytes: 236, port: 7878, hasUpdate: true }),
    defineContainer('seerr', 'ghcr.io/seerr-team/seerr', { ...healthy, memoryMegabytes: 198, port: 5055 }),
    defineContainer('sonarr', 'linuxserver/sonarr', { ageMinutes: 125, memoryMegabytes: 251, port: 8989 }),
  ],
  photos: [
    defineContainer('immich-ml', 'ghcr.io/immich-app/immich-machine-learning', {
      ageMinutes: 12,
      exitCode: 137,
      isOutOfMemory: true,
      cpuPercent: 38,
      memoryMegabytes: 1_900,
    }),
    defineContainer('immich-server', 'ghcr.io/immich-app/immich-server', {
      ...photoDefaults,
      cpuPercent: 1.8,
      memoryMegabytes: 640,
      port: 2283,
    }),
    defineContainer('postgres', 'postgres:17', { ...photoDefaults, memoryMegabytes: 182 }),
  ],
  proxy: [
    defineContainer('authelia', 'authelia/authelia', { ...healthy, memoryMegabytes: 74 }),
    defineContainer('caddy', 'caddy:2', { cpuPercent: 0.9, memoryMegabytes: 48, port: 443, hasUpdate: true }),
    defineContainer('tailscale', 'tailscale/tailscale', { cpuPercent: 0.7, memoryMegabytes: 39 }),
  ],
  'smart-home': [
    defineContainer('esphome', 'esphome/esphome', { ...healthy, memoryMegabytes: 92, port: 6052 }),
    defineContainer('home-assistant', 'homeassistant/home-assistant', { cpuPercent: 2.4, memoryMegabytes: 520 }),
    defineContainer('mosquitto', 'eclipse-mosquitto:2', { memoryMegabytes: 6, port: 1883 }),
    defineContainer('zigbee2mqtt', 'koenkk/zigbee2mqtt', { cpuPercent: 0.8, memoryMegabytes: 118 }),
  ],
  tools: [
    defineContainer('netdata', 'netdata/netdata', { ...healthy, cpuPercent: 3.1, memoryMegabytes: 284, port: 19999 }),
    defineContainer('nightly-backup', 'restic/restic', { ageMinutes: 430, exitCode: 0, cpuPercent: 22 }),
    defineContainer('syncthing', 'syncthing/syncthing', { ...healthy, memoryMegabytes: 88, port: 8384 }),
    defineContainer('uptime-kuma', 'louislam/uptime-kuma:2', { ...healthy, memoryMegabytes: 146, port: 3001 }),
    defineContainer('vaultwarden', 'vaultwarden/server', { ...healthy, memoryMegabytes: 31 }),
  ],
};
