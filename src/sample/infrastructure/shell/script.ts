const formatGreen = (text: string): string => `\x1b[32m${text}\x1b[0m`;
const formatBlue = (text: string): string => `\x1b[34m${text}\x1b[0m`;

export const PROMPT = `${formatGreen('alex@atlas')}:${formatBlue('~')}$ `;

export const OUTPUT_LINES_BY_COMMAND = new Map([
  [
    'df -h /mnt/media',
    ['Filesystem  Size  Used Avail Use% Mounted on', 'tank/media   32T   23T  9.4T  71% /mnt/media'],
  ],
  ['zpool status -x', ['all pools are healthy']],
  [
    'docker compose ps',
    [
      'NAME          STATUS',
      `jellyfin      Up 6 days ${formatGreen('(healthy)')}`,
      'qbittorrent   Up 6 days',
      'radarr        Up 6 days',
      'sonarr        Up 2 hours',
    ],
  ],
  [
    'docker logs --tail 3 jellyfin',
    [
      `[21:02:11] [${formatBlue('INF')}] Scanning library Films`,
      `[21:02:48] [${formatBlue('INF')}] Added Fathom Song`,
      `[21:02:49] [${formatBlue('INF')}] Scan completed in 38 s`,
    ],
  ],
  [
    'apt list --upgradable',
    [
      'Listing... Done',
      `${formatGreen('curl')}/stable 7.88.1-10 amd64`,
      `${formatGreen('openssl')}/stable 3.0.17-1 amd64`,
    ],
  ],
  ['ls', [`${formatBlue('backups')}  compose.yaml  ${formatBlue('scripts')}`]],
  ['uptime -p', ['up 5 weeks, 6 days, 3 hours']],
  ['whoami', ['alex']],
]);

/** These have already run when the shell opens. */
export const INITIAL_COMMANDS = ['df -h /mnt/media', 'zpool status -x', 'docker compose ps'];

export const SAMPLE_SAVED_COMMANDS = [
  { id: 'sample-free-space', name: 'Free space', command: 'df -h /mnt/media' },
  { id: 'sample-pool-health', name: 'Pool health', command: 'zpool status -x' },
  { id: 'sample-jellyfin-log', name: 'Jellyfin log', command: 'docker logs --tail 3 jellyfin' },
  { id: 'sample-upgrades', name: 'Pending upgrades', command: 'apt list --upgradable' },
];
