import type { ServiceType } from '@media-control/services/registry';
import delugeGlyph from 'simple-icons/icons/deluge.svg';
import dockerGlyph from 'simple-icons/icons/docker.svg';
import embyGlyph from 'simple-icons/icons/emby.svg';
import jellyfinGlyph from 'simple-icons/icons/jellyfin.svg';
import plexGlyph from 'simple-icons/icons/plex.svg';
import podmanGlyph from 'simple-icons/icons/podman.svg';
import portainerGlyph from 'simple-icons/icons/portainer.svg';
import qbittorrentGlyph from 'simple-icons/icons/qbittorrent.svg';
import radarrGlyph from 'simple-icons/icons/radarr.svg';
import sonarrGlyph from 'simple-icons/icons/sonarr.svg';
import transmissionGlyph from 'simple-icons/icons/transmission.svg';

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
  qbittorrent: { background: '#2F67BA', foreground: WHITE, glyph: qbittorrentGlyph },
  transmission: { background: '#D70008', foreground: WHITE, glyph: transmissionGlyph },
  deluge: { background: '#094491', foreground: WHITE, glyph: delugeGlyph },
  sabnzbd: { background: '#FFB300', foreground: '#1F1F1F', monogram: 'S' },
  nzbget: { background: '#2E8B22', foreground: WHITE, monogram: 'N' },
  aria2: { background: '#3A4654', foreground: WHITE, monogram: 'A' },
  docker: { background: '#1D63ED', foreground: WHITE, glyph: dockerGlyph },
  podman: { background: '#892CA0', foreground: WHITE, glyph: podmanGlyph },
  portainer: { background: '#0B8BC4', foreground: WHITE, glyph: portainerGlyph },
  komodo: { background: '#1F5B45', foreground: WHITE, monogram: 'K' },
};
