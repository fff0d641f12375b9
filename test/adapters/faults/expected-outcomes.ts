import { posix } from 'node:path';

import type { ClientType } from './clients';
import { type FaultName, FAULTS } from './faults';
import type { Trial } from './run-trials';
import { STATUS_ONLY_WRITES } from './status-only-writes';

/** A case in which a call deliberately does not fail with the fault's own kind of error. */
interface Exemption {
  reason: string;
  types: ClientType[];
  /** Matches the result of `describeExchange`, such as "hostMonitor.listHosts at later GET /api/4/cpu". */
  pattern: RegExp;
  faults: FaultName[];
  /** Defaults to `success`. */
  outcome?: Trial['outcome'];
}

/** Any other method counts as a write. */
const READ_PATTERN = /(^|\.)(list|get|find|search|lookUp|count|discover|measure|stream|probe|check|testConnection)/;

/** A socket has no status, and a client may skip a message that it does not understand. */
const SOCKET_OUTCOMES: Trial['outcome'][] = ['timeout', 'unreachable', 'invalidResponse'];

const SEERR_TYPES: ClientType[] = ['seerr', 'overseerr', 'jellyseerr'];
const ENGINE_TYPES: ClientType[] = ['docker', 'podman', 'portainer'];

const ALL_FAULTS = FAULTS.map(({ name }) => name);
const RESETS: FaultName[] = ['reset', 'reset body'];
const OUTAGES: FaultName[] = [...RESETS, 'hang', 'stalled body', 'status 500'];
const SHORT_BODIES: FaultName[] = ['empty body', 'truncated JSON'];

const EXEMPTIONS: Exemption[] = [
  {
    reason: 'A task continues on the server, so its polling outlasts a lost connection',
    types: ['companion', 'komodo', 'proxmox', 'radarr', 'sonarr'],
    pattern: /(Container|VirtualMachine|importFiles) at later .*\/(update-jobs|read|tasks|command)/,
    faults: RESETS,
    outcome: 'timeout',
  },
  {
    reason: 'A stream resolves when the server ends it, and its caller reconnects',
    types: [...ENGINE_TYPES, 'companion', 'ntfy'],
    pattern: /\.stream.*\/(logs|events|stream|media\/json)$/,
    faults: SHORT_BODIES,
  },
  {
    reason: "The Engine's log stream has no heartbeat, and a container may log nothing for days",
    types: ENGINE_TYPES,
    pattern: /\/logs$/,
    faults: ['stalled body'],
    outcome: 'aborted',
  },
  {
    reason: 'A container whose figures or details cannot be read does not fail the others',
    types: ENGINE_TYPES,
    pattern: /listContainerStats|listContainer.*\/(containers|images|distribution)\/.+\/json$/,
    faults: [...SHORT_BODIES, 'status 500'],
  },
  {
    reason: 'An environment that fails is listed as unreachable',
    types: ['portainer', 'komodo'],
    pattern: /listContainer(s|Updates) at (later POST \/read|.*\/docker\/)/,
    faults: OUTAGES,
  },
  {
    reason: 'A library manager that Seerr cannot reach is listed without profiles',
    types: SEERR_TYPES,
    pattern: /listRequestTargets at .*\/service\/radarr\/\d+$/,
    faults: OUTAGES,
  },
  {
    reason: 'A supplementary read that the server refuses is left out',
    types: ['proxmox', 'scrutiny', 'glances', 'opnsense', 'portainer'],
    pattern: /rrddata|disks\/(zfs|smart)|\/api\/device\/|later GET \/api\/4\/|system_information|leases|users\/me/,
    faults: ['status 500'],
  },
  {
    reason: 'A query for a feature that may be switched off is left out when the server refuses it',
    types: ['unraid'],
    pattern: /(listVirtualMachines|listHosts) at later/,
    faults: ['status 500'],
  },
  {
    reason: 'A container for which the subscription sends no figures is left out',
    types: ['unraid'],
    pattern: /listContainerStats at .*"next"/,
    faults: ALL_FAULTS,
  },
  {
    reason: 'After a failed logout the session expires by itself',
    types: ['pihole'],
    pattern: /DELETE \/api\/auth$/,
    faults: ALL_FAULTS,
  },
  {
    reason: 'These GET requests need only a status',
    types: ['tailscale', 'plex'],
    pattern: /probeIdentity at .*\/tailnet\/|universal\/stop$/,
    faults: SHORT_BODIES,
  },
  {
    reason: 'When plex.tv fails, the credential itself is tried on the server',
    types: ['plex'],
    pattern: /setPlayed at later GET \/api\/v2\/resources$/,
    faults: ['empty body'],
  },
  {
    reason: 'The blob is opaque, so the missing ETag is what fails',
    types: ['companion', 'webdav'],
    pattern: /syncStore.* GET /,
    faults: ['truncated JSON'],
    outcome: 'rejected',
  },
  {
    reason: 'A 200 to a PUT whose precondition is false means that the server ignores preconditions',
    types: ['webdav'],
    pattern: /checkConditionalWrites at later PUT/,
    faults: ['empty body'],
    outcome: 'rejected',
  },
  {
    reason: 'Sync works with an account that cannot delete the probe file',
    types: ['webdav'],
    pattern: /DELETE/,
    faults: ALL_FAULTS,
  },
  {
    reason: 'ntfy answers a poll with an empty body when it has no new message',
    types: ['ntfy'],
    pattern: /listAlerts/,
    faults: ['empty body'],
  },
];

export function isWrite({ callName }: Trial): boolean {
  return !READ_PATTERN.test(callName);
}

export function describeExchange({ callName, exchange }: Trial): string {
  return `${callName} at ${exchange.index === 0 ? 'first' : 'later'} ${exchange.label}`;
}

function isExempt(type: ClientType, trial: Trial): boolean {
  return EXEMPTIONS.some(
    ({ types, pattern, faults, outcome = 'success' }) =>
      types.includes(type) &&
      faults.includes(trial.fault.name) &&
      outcome === trial.outcome &&
      pattern.test(describeExchange(trial)),
  );
}

export function listStatusOnlyPatterns(type: ClientType): string[] {
  return Object.keys(STATUS_ONLY_WRITES[type] ?? {});
}

/** Whether the call succeeded although a request that matches the glob `requestPattern` got an empty body. */
export function hasAcceptedEmptyBody({ fault, exchange, outcome }: Trial, requestPattern: string): boolean {
  return fault.name === 'empty body' && outcome === 'success' && posix.matchesGlob(exchange.label, requestPattern);
}

export function hasExpectedOutcome(type: ClientType, trial: Trial): boolean {
  const { fault, exchange, outcome } = trial;
  const hasFailed = exchange.protocol === 'http' ? outcome === fault.errorKind : SOCKET_OUTCOMES.includes(outcome);
  const isConfirmedByStatus = listStatusOnlyPatterns(type).some((pattern) => hasAcceptedEmptyBody(trial, pattern));
  return hasFailed || isConfirmedByStatus || isExempt(type, trial);
}
