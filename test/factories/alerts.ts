import type { AlertSubscription } from '@media-control/companion-protocol/alert-relay';
import { ALERT_EVENTS, type AlertOf } from '@media-control/companion-protocol/alerts';

export const THRESHOLDS = { cpu: 90, disk: 90, temperature: 80 };

export function createImportAlert(overrides: Partial<AlertOf<'import'>> = {}): AlertOf<'import'> {
  return {
    id: 'import-1',
    event: 'import',
    serviceId: 'sonarr',
    title: 'Ringfall',
    media: { mediaType: 'tv', tvdbId: 7 },
    episodes: [{ seasonNumber: 2, episodeNumber: 1 }],
    occurredAtMs: 0,
    ...overrides,
  };
}

export function createThresholdAlert(overrides: Partial<AlertOf<'threshold'>> = {}): AlertOf<'threshold'> {
  return {
    id: 'threshold-1',
    event: 'threshold',
    serviceId: 'netdata',
    title: 'atlas',
    metric: 'cpu',
    readingKey: 'cpu:atlas',
    value: 95,
    observer: 'companion',
    occurredAtMs: 0,
    ...overrides,
  };
}

export function createSubscription(overrides: Partial<AlertSubscription> = {}): AlertSubscription {
  return { events: [...ALERT_EVENTS], thresholds: THRESHOLDS, services: [], ...overrides };
}

/** What Radarr posts when it has imported the film `Film <number>`. */
export function createRadarrWebhook(number = 1) {
  return {
    eventType: 'Download',
    instanceName: 'Radarr',
    movie: { id: number, title: `Film ${number}`, year: 2026, tmdbId: number },
    movieFile: { id: number, quality: 'Bluray-1080p' },
    isUpgrade: false,
    downloadId: `HASH${number}`,
  };
}

export function createSonarrWebhook(episodeNumber: number) {
  return {
    eventType: 'Download',
    series: { id: 1, title: 'Ringfall', tvdbId: 7, tmdbId: 0 },
    episodes: [{ id: episodeNumber, seasonNumber: 2, episodeNumber }],
    downloadId: `HASH${episodeNumber}`,
  };
}

/** Seerr's template substitutes every value as text. */
export const SEERR_WEBHOOK = {
  notification_type: 'MEDIA_PENDING',
  subject: 'Moth Parish (2025)',
  media: { media_type: 'tv', tmdbId: '12' },
  request: { request_id: '900', requestedBy_username: 'Maya' },
};

export const WEBHOOK_TARGET = {
  kind: 'webhook',
  url: 'http://companion.test/webhooks/1',
  username: 'media-control',
  password: 'secret',
} as const;

export const NTFY_TARGET = { kind: 'ntfy', url: 'http://ntfy.test', topic: 'media', token: 'tk_1' } as const;
