import type {
  AlertSubscription,
  NtfyTarget,
  SubscriptionResult,
  WebhookTarget,
} from '@media-control/companion-protocol/alert-relay';
import type { Alert, AlertOf } from '@media-control/companion-protocol/alerts';

export interface PushDelivery {
  /** Resumes the transport after this delivery. */
  cursor: string;
  /** Absent when a service only signals a change, which a poll then reads. */
  alert?: Alert;
}

export interface PushStreamOptions {
  /** Without it, the stream starts with every alert that the server has kept. */
  cursor?: string;
  signal: AbortSignal;
  onOpen: () => void;
  onDeliveries: (deliveries: PushDelivery[]) => void;
}

/** A server that pushes alerts. `subscribeToAlerts` adds reconnection and duplicate removal to any of them. */
export interface PushTransport {
  /** Settles when the connection ends. */
  streamAlerts(options: PushStreamOptions): Promise<void>;
  /** The deliveries after `cursor`, oldest first. */
  listAlerts(options: { cursor?: string }): Promise<PushDelivery[]>;
  /** Makes the server push a test alert. */
  sendTestAlert(): Promise<void>;
}

export interface AlertRelay extends PushTransport {
  /** Replaces what the relay watches for this device. */
  saveSubscription(subscription: AlertSubscription): Promise<SubscriptionResult>;
  deleteSubscription(): Promise<void>;
}

export type AlertTarget = ({ kind: 'webhook' } & WebhookTarget) | ({ kind: 'ntfy' } & NtfyTarget);

/** `occupied`: the service has one connection of this kind, and it leads elsewhere. */
export type ConnectionOutcome = 'created' | 'alreadyPresent' | 'occupied' | 'unsupported';

export interface AlertPublisher {
  /** Makes the service send its events to `target`. Never changes a connection that exists. */
  addAlertConnection?(target: AlertTarget): Promise<ConnectionOutcome>;
}

/** The film or the episodes that an alert is about. */
export type MediaSubject = Pick<AlertOf<'import'>, 'title' | 'media' | 'episodes'>;

export interface DownloadOutcome extends MediaSubject {
  kind: 'imported' | 'downloadFailed' | 'importBlocked';
  /** The download's id in its client, or any other stable key where it has none. */
  downloadKey: string;
  occurredAtMs: number;
}

export interface DownloadOutcomeSource {
  /** The imports and failures of all titles. A season pack has one outcome for each episode. */
  listDownloadOutcomes?(options: { sinceMs: number }): Promise<DownloadOutcome[]>;
}
