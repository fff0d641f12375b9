/** `pending` means that a check has failed and is being retried. */
export type MonitorStatus = 'up' | 'down' | 'pending' | 'maintenance' | 'unknown';

export interface Monitor {
  id: string;
  name: string;
  status: MonitorStatus;
  /** The checked host, with its port. Never a whole URL, which can hold a secret. */
  host?: string;
  /** Of the latest check. */
  responseTimeMs?: number;
  /** From 0 to 1, over the last 30 days. */
  uptimeFraction?: number;
  certificateDaysRemaining?: number;
}

export interface UptimeMonitor {
  listMonitors(): Promise<Monitor[]>;
}
