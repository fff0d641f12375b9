import type { HttpTransport } from '@media-control/services/http/http-transport';
import type { SocketTransport } from '@media-control/services/http/socket-transport';
import type { TcpTransport } from '@media-control/services/http/tcp-transport';
import type { PushTransport } from '@media-control/services/model/alerts';

import type { AppIcons } from './app-icons/app-icons';
import type { BackgroundTask } from './background-task/background-task';
import type { Camera } from './camera/camera';
import type { Clipboard } from './clipboard/clipboard';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { Cryptography } from './cryptography/cryptography';
import type { DeviceSecurity } from './device-security/device-security';
import type { EntitlementProvider } from './entitlement/entitlement-provider';
import type { PickTextFile } from './file-picker/pick-text-file';
import type { ForegroundMonitor } from './foreground-monitor/foreground-monitor';
import type { MediaPlayers } from './media-players/media-players';
import type { NetworkMonitor } from './network-monitor/network-monitor';
import type { Notifications } from './notifications/notifications';
import type { PinnedTls } from './pinned-tls/pinned-tls';
import type { SecretStore } from './secret-store/secret-store';
import type { ShareTextFile } from './sharing/share-text-file';
import type { ExecuteSql } from './sqlite/execute-sql';
import type { SshKeyPair } from './ssh-key/ssh-key-pair';
import type { TerminalView } from './terminal-view/terminal-view';

/** The device facilities that the app uses. */
export interface Platform {
  executeSql: ExecuteSql;
  secretStore: SecretStore;
  cryptography: Cryptography;
  httpTransport: HttpTransport;
  socketTransport: SocketTransport;
  tcpTransport: TcpTransport;
  pinnedTls: PinnedTls;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  entitlementProvider: EntitlementProvider;
  /** Creates the players for one playback session. */
  openMediaPlayers: () => Promise<MediaPlayers>;
  camera: Camera;
  shareTextFile: ShareTextFile;
  pickTextFile: PickTextFile;
  clipboard: Clipboard;
  loadTerminalView: () => Promise<TerminalView>;
  generateSshKeyPair: () => Promise<SshKeyPair>;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  /** The relay of a profile that has no companion. A phone has none. */
  defaultRelay?: PushTransport;
  appIcons: AppIcons;
  deviceSecurity: DeviceSecurity;
  /** Absent from a build without a Sentry DSN. */
  crashReporter?: CrashReporter;
  clearImageCache: () => Promise<void>;
  generateUuid: () => string;
  /** The name under which servers list this device's sessions. */
  deviceName: string;
  appVersion: string;
}
