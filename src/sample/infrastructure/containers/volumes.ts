import type { Volume, VolumeSize } from '@media-control/companion-protocol/volumes';

const BYTES_PER_MEGABYTE = 1_000_000;

function defineVolume(name: string, sizeMegabytes: number, containerNames: string[]): Volume & VolumeSize {
  return { name, driver: 'local', isAnonymous: false, containerNames, sizeBytes: sizeMegabytes * BYTES_PER_MEGABYTE };
}

export const VOLUMES = [
  defineVolume('media_jellyfin-config', 18_400, ['jellyfin']),
  defineVolume('media_jellyfin-cache', 9_700, ['jellyfin']),
  defineVolume('media_radarr-config', 2_100, ['radarr', 'nightly-backup']),
  defineVolume('media_sonarr-config', 1_400, ['sonarr', 'nightly-backup']),
  defineVolume('photos_database', 6_200, ['postgres']),
  defineVolume('photos_model-cache', 3_800, ['immich-ml']),
  defineVolume('proxy_certificates', 2, ['caddy']),
  defineVolume('smart-home_config', 940, ['home-assistant']),
  defineVolume('tools_vault', 36, ['vaultwarden', 'nightly-backup']),
  defineVolume('wiki_database', 4_600, []),
  { ...defineVolume('7c1e94b0a3f2d856'.repeat(4), 310, []), isAnonymous: true },
];
