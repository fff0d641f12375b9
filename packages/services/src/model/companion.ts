import type { DiscoveredService } from '@media-control/companion-protocol/discovery';
import type { LiveEvent } from '@media-control/companion-protocol/events';
import type { Permission } from '@media-control/companion-protocol/permissions';
import type { UpdateJob } from '@media-control/companion-protocol/updates';
import type { Volume, VolumeSize } from '@media-control/companion-protocol/volumes';

export interface LiveEventStreamOptions {
  signal: AbortSignal;
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
}

/** What the app's own server offers beyond `ContainerHost`. A call fails with `forbidden` without its permission. */
export interface Companion {
  /** The permissions of this device. */
  listPermissions(): Promise<Permission[]>;
  discoverServices(): Promise<DiscoveredService[]>;
  listVolumes(): Promise<Volume[]>;
  /** Slow, because the Engine reads the size of every file. */
  listVolumeSizes(): Promise<VolumeSize[]>;
  /** Newest first. */
  listUpdateJobs(): Promise<UpdateJob[]>;
  /** Delivers each list again when it changes. Settles when `signal` aborts or the server ends the stream. */
  streamEvents(options: LiveEventStreamOptions): Promise<void>;
  /** Invalidates the token of this device, and erases the credentials that it has shared for alerts. */
  revokeDevice(): Promise<void>;
}
