import { z } from '@media-control/tree-shaken/zod';

import type { AdapterContext } from '../../model/service-definition';
import { BYTES_PER_KIBIBYTE } from '../../parsing/byte-units';
import { optionalNonNegativeSchema, optionalPositiveSchema } from '../../parsing/tolerant-schemas';
import { createDaemonCaller } from './authentication';
import { TORRENT_FIELDS, type TorrentMap, torrentMapSchema } from './schemas';

const UNLIMITED_SPEED = -1;

const nameListSchema = z.array(z.string());

type TorrentAction = 'pause_torrents' | 'resume_torrents' | 'force_reannounce' | 'force_recheck';

export interface DelugeApi {
  getVersion(): Promise<string>;
  getTorrents(): Promise<TorrentMap>;
  getFreeBytes(): Promise<number | undefined>;
  getSpeedLimitBps(): Promise<number | undefined>;
  setSpeedLimit(limitBps: number | undefined): Promise<void>;
  isSessionPaused(): Promise<boolean>;
  resumeSession(): Promise<void>;
  /** Returns the new torrent's info hash. */
  addTorrent(link: string): Promise<string>;
  runAction(action: TorrentAction, infoHashes: string[]): Promise<void>;
  removeTorrent(infoHash: string, shouldDeleteFiles: boolean): Promise<void>;
  /** Empty while the Label plugin is disabled. */
  listLabels(): Promise<string[]>;
  addLabel(label: string): Promise<void>;
  /** `label` must exist, or be empty to clear it. */
  setLabel(infoHash: string, label: string): Promise<void>;
}

/** Requires Deluge 2. */
export function createDelugeApi(context: AdapterContext): DelugeApi {
  const callMethod = createDaemonCaller(context);

  async function runMethod(method: string, params?: unknown[]): Promise<void> {
    await callMethod(z.unknown(), method, params);
  }

  return {
    getVersion: () => callMethod(z.string(), 'daemon.get_version'),
    // The daemon's "diff" option is of no use, because all users of the web interface share its state.
    getTorrents: () => callMethod(torrentMapSchema, 'core.get_torrents_status', [{}, TORRENT_FIELDS]),
    getFreeBytes: () => callMethod(optionalNonNegativeSchema, 'core.get_free_space'),
    async getSpeedLimitBps() {
      const limit = await callMethod(optionalPositiveSchema, 'core.get_config_value', ['max_download_speed']);
      return limit && Math.round(limit * BYTES_PER_KIBIBYTE);
    },
    setSpeedLimit: (limitBps) =>
      runMethod('core.set_config', [
        { max_download_speed: limitBps ? limitBps / BYTES_PER_KIBIBYTE : UNLIMITED_SPEED },
      ]),
    isSessionPaused: () => callMethod(z.boolean(), 'core.is_session_paused'),
    resumeSession: () => runMethod('core.resume_session'),
    addTorrent: (link) =>
      callMethod(z.string(), /^magnet:/i.test(link) ? 'core.add_torrent_magnet' : 'core.add_torrent_url', [link, {}]),
    async runAction(action, infoHashes) {
      // Deluge reads an empty list as every torrent.
      if (infoHashes.length > 0) {
        await runMethod(`core.${action}`, [infoHashes]);
      }
    },
    removeTorrent: (infoHash, shouldDeleteFiles) => runMethod('core.remove_torrent', [infoHash, shouldDeleteFiles]),
    async listLabels() {
      const pluginNames = await callMethod(nameListSchema, 'core.get_enabled_plugins');
      return pluginNames.includes('Label') ? callMethod(nameListSchema, 'label.get_labels') : [];
    },
    addLabel: (label) => runMethod('label.add', [label]),
    setLabel: (infoHash, label) => runMethod('label.set_torrent', [infoHash, label]),
  };
}
