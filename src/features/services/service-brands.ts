import type { ServiceType } from '@media-control/services/registry';
import embyGlyph from 'simple-icons/icons/emby.svg';
import jellyfinGlyph from 'simple-icons/icons/jellyfin.svg';
import plexGlyph from 'simple-icons/icons/plex.svg';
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
};
