import type { AdapterContext } from '@media-control/services/model/service-definition';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import type { FamilyMode } from '@/database/family-mode';
import type { Profile } from '@/database/schema/profiles';
import type { Service } from '@/database/schema/services';
import type { Settings } from '@/database/settings';
import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import type { Platform } from '@/platform/platform';

import type { ConnectionSnapshot } from './connection';
import type { ConnectionPool } from './connection-pool';
import type { RequestGate } from './request-gate';
import type { NetworkTrust } from './routing/network-trust';

/** What screens read synchronously. A profile and its services always change in one update. */
export interface RuntimeState {
  settings: Settings;
  activeProfile?: Profile;
  familyMode?: FamilyMode;
  /** The active profile's services, oldest first. */
  services: Service[];
  /** The user's own services in every profile, apart from companions, oldest first. The free tier's limit counts these. */
  ownServiceIds: string[];
  connectionSnapshots: Record<string, ConnectionSnapshot>;
  entitlement: Entitlement;
  isInForeground: boolean;
  /** When the app last started or came to the foreground. */
  openedAtMs: number;
}

/** The app's long-lived objects. There is one for each launch, and one for each test. */
export interface Runtime {
  platform: Platform;
  device: AdapterContext['device'];
  database: Database;
  queryClient: QueryClient;
  store: StoreApi<RuntimeState>;
  connections: ConnectionPool;
  networkTrust: NetworkTrust;
  requestGate: RequestGate;
  /** Runs one `load` at a time. Two at once would each open a connection to the same service. */
  runProfileLoad: (load: () => Promise<void>) => Promise<void>;
  /** Ends every timer, subscription and connection. */
  stop(): void;
}
