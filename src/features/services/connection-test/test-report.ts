import type { ServiceError } from '@media-control/services/http/service-error';
import { omit } from 'es-toolkit/object/omit';

import { findProxyRefusal, ROUTES } from '@/connections/routing/connection-state';
import type { ProbeResult } from '@/connections/routing/probe-address';
import type { ServiceDraft } from '@/connections/service-actions';
import type { Refusal, Route, ServiceAddress } from '@/database/schema/services';

import type { ConnectionSettings } from './connection-settings';

export const TEST_STAGES = ['reachability', 'identity', 'credential'] as const;

export type TestStage = (typeof TEST_STAGES)[number];

export type StageStatus = 'pending' | 'running' | 'passed' | 'failed';

export interface AddressProbe extends ProbeResult {
  /** Where the service answered: the address's `url` or one of its `fallbackUrls`. */
  url: string;
}

export interface AddressResult {
  /** The last stage that started. Every earlier one has passed. */
  stage: TestStage;
  status: Exclude<StageStatus, 'pending'>;
  probe?: AddressProbe;
  error?: ServiceError;
}

export interface TestReport {
  settings: ConnectionSettings;
  results: Partial<Record<Route, AddressResult>>;
  /** The cookie or token of the test's login. */
  session?: string;
}

export function getStageStatus(result: AddressResult, stage: TestStage): StageStatus {
  if (stage === result.stage) {
    return result.status;
  }
  return TEST_STAGES.indexOf(stage) < TEST_STAGES.indexOf(result.stage) ? 'passed' : 'pending';
}

function findPassedResult({ results }: TestReport): AddressResult | undefined {
  return Object.values(results).find(({ stage, status }) => stage === 'credential' && status === 'passed');
}

/** The first address at which the right product answered. */
export function findProbedAddress({ settings, results }: TestReport): ServiceAddress | undefined {
  const route = ROUTES.find((candidate) => results[candidate]?.status === 'passed');
  const probe = route && results[route]?.probe;
  return route && probe && { url: probe.url, fingerprint: settings.addresses[route]?.fingerprint };
}

export function hasPassedAddress(report: TestReport): boolean {
  return findPassedResult(report) !== undefined;
}

export function findRefusal(results: TestReport['results']): ServiceError | undefined {
  return [results.local, results.remote].find((result) => result?.error?.kind === 'unauthorised')?.error;
}

/** A refusal at one address is that address's fault when the other accepts the credential. */
export function isCredentialRefused(report: TestReport): boolean {
  return !hasPassedAddress(report) && findRefusal(report.results) !== undefined;
}

function classifyRefusal(error: ServiceError | undefined): Refusal | undefined {
  return error?.kind === 'unauthorised' ? 'credentialRefused' : findProxyRefusal(error);
}

/** Keeps an address that failed, because one of the two is normally out of reach. */
export function createDraftFromReport(name: string, report: TestReport): ServiceDraft {
  const { settings, results, session } = report;
  const addresses: ServiceDraft['addresses'] = {};
  for (const route of ROUTES) {
    const address = settings.addresses[route];
    if (address) {
      addresses[route] = { url: results[route]?.probe?.url ?? address.url, fingerprint: address.fingerprint };
    }
  }
  return {
    ...settings,
    name,
    addresses,
    secrets: { ...settings.secrets, credentials: omit(settings.secrets.credentials, ['oneTimeCode']), session },
    instanceId: findPassedResult(report)?.probe?.instanceId ?? null,
    isLocalAddressVerified: results.local?.status === 'passed',
    refusalsByRoute: { local: classifyRefusal(results.local?.error), remote: classifyRefusal(results.remote?.error) },
  };
}
