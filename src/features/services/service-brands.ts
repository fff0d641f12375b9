import type { ServiceType } from '@media-control/services/registry';
import adguardGlyph from 'simple-icons/icons/adguard.svg';
import audiobookshelfGlyph from 'simple-icons/icons/audiobookshelf.svg';
import delugeGlyph from 'simple-icons/icons/deluge.svg';
import dockerGlyph from 'simple-icons/icons/docker.svg';
import embyGlyph from 'simple-icons/icons/emby.svg';
import homeAssistantGlyph from 'simple-icons/icons/homeassistant.svg';
import immichGlyph from 'simple-icons/icons/immich.svg';
import jellyfinGlyph from 'simple-icons/icons/jellyfin.svg';
import netdataGlyph from 'simple-icons/icons/netdata.svg';
import opnsenseGlyph from 'simple-icons/icons/opnsense.svg';
import piholeGlyph from 'simple-icons/icons/pihole.svg';
import plexGlyph from 'simple-icons/icons/plex.svg';
import podmanGlyph from 'simple-icons/icons/podman.svg';
import portainerGlyph from 'simple-icons/icons/portainer.svg';
import proxmoxGlyph from 'simple-icons/icons/proxmox.svg';
import qbittorrentGlyph from 'simple-icons/icons/qbittorrent.svg';
import radarrGlyph from 'simple-icons/icons/radarr.svg';
import sonarrGlyph from 'simple-icons/icons/sonarr.svg';
import synologyGlyph from 'simple-icons/icons/synology.svg';
import tailscaleGlyph from 'simple-icons/icons/tailscale.svg';
import transmissionGlyph from 'simple-icons/icons/transmission.svg';
import truenasGlyph from 'simple-icons/icons/truenas.svg';
import ubiquitiGlyph from 'simple-icons/icons/ubiquiti.svg';
import unraidGlyph from 'simple-icons/icons/unraid.svg';
import uptimeKumaGlyph from 'simple-icons/icons/uptimekuma.svg';

import companionGlyph from '@assets/app/companion-glyph.svg';

/** A brand has the same colours in every theme. One that Simple Icons lacks has a monogram instead of a glyph. */
type ServiceBrand = { background: string; foreground: string } & ({ glyph: number } | { monogram: string });

const WHITE = '#FFFFFF';

export const SERVICE_BRANDS: Record<ServiceType, ServiceBrand> = {
  jellyfin: { background: '#8A56C8', foreground: WHITE, glyph: jellyfinGlyph },
  plex: { background: '#EBAF00', foreground: '#1F1F1F', glyph: plexGlyph },
  emby: { background: '#3E9E38', foreground: WHITE, glyph: embyGlyph },
  seerr: { background: '#5652E6', foreground: WHITE, monogram: 'S' },
  overseerr: { background: '#2B2F6B', foreground: '#C4B5FD', monogram: 'O' },
  jellyseerr: { background: '#A23DD4', foreground: WHITE, monogram: 'J' },
  radarr: { background: '#FFCB3D', foreground: '#24292E', glyph: radarrGlyph },
  sonarr: { background: '#2596BE', foreground: WHITE, glyph: sonarrGlyph },
  lidarr: { background: '#00804A', foreground: WHITE, monogram: 'L' },
  prowlarr: { background: '#C65200', foreground: WHITE, monogram: 'P' },
  jackett: { background: '#3A3F47', foreground: WHITE, monogram: 'J' },
  bazarr: { background: '#8A36A8', foreground: WHITE, monogram: 'B' },
  tautulli: { background: '#E5A00D', foreground: '#1F1F1F', monogram: 'T' },
  qbittorrent: { background: '#2F67BA', foreground: WHITE, glyph: qbittorrentGlyph },
  transmission: { background: '#D70008', foreground: WHITE, glyph: transmissionGlyph },
  deluge: { background: '#094491', foreground: WHITE, glyph: delugeGlyph },
  sabnzbd: { background: '#FFB300', foreground: '#1F1F1F', monogram: 'S' },
  nzbget: { background: '#2E8B22', foreground: WHITE, monogram: 'N' },
  aria2: { background: '#3A4654', foreground: WHITE, monogram: 'A' },
  audiobookshelf: { background: '#82612C', foreground: WHITE, glyph: audiobookshelfGlyph },
  komga: { background: '#005ED3', foreground: WHITE, monogram: 'K' },
  kavita: { background: '#4AC694', foreground: '#12301D', monogram: 'K' },
  calibre: { background: '#7A4A2B', foreground: WHITE, monogram: 'C' },
  immich: { background: '#4250AF', foreground: WHITE, glyph: immichGlyph },
  companion: { background: '#1F7BF0', foreground: WHITE, glyph: companionGlyph },
  docker: { background: '#1D63ED', foreground: WHITE, glyph: dockerGlyph },
  podman: { background: '#892CA0', foreground: WHITE, glyph: podmanGlyph },
  portainer: { background: '#0B8BC4', foreground: WHITE, glyph: portainerGlyph },
  komodo: { background: '#1F5B45', foreground: WHITE, monogram: 'K' },
  'home-assistant': { background: '#0FA3D6', foreground: WHITE, glyph: homeAssistantGlyph },
  glances: { background: '#1F2A24', foreground: '#57CB6A', monogram: 'G' },
  netdata: { background: '#00913A', foreground: WHITE, glyph: netdataGlyph },
  'uptime-kuma': { background: '#5CDD8B', foreground: '#12301D', glyph: uptimeKumaGlyph },
  proxmox: { background: '#E57000', foreground: WHITE, glyph: proxmoxGlyph },
  truenas: { background: '#0095D5', foreground: WHITE, glyph: truenasGlyph },
  unraid: { background: '#F15A2C', foreground: WHITE, glyph: unraidGlyph },
  synology: { background: '#2B2F36', foreground: WHITE, glyph: synologyGlyph },
  scrutiny: { background: '#4B47C9', foreground: WHITE, monogram: 'S' },
  ssh: { background: '#2B2F36', foreground: '#46D68F', monogram: '$' },
  pihole: { background: '#96060C', foreground: WHITE, glyph: piholeGlyph },
  'adguard-home': { background: '#3F9B4B', foreground: WHITE, glyph: adguardGlyph },
  technitium: { background: '#3F6FD8', foreground: WHITE, monogram: 'T' },
  unifi: { background: '#0559C9', foreground: WHITE, glyph: ubiquitiGlyph },
  opnsense: { background: '#E44A20', foreground: WHITE, glyph: opnsenseGlyph },
  tailscale: { background: '#3A3A3A', foreground: WHITE, glyph: tailscaleGlyph },
};
