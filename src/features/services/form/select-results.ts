import { isEqual } from 'es-toolkit/predicate/isEqual';

import { ROUTES } from '@/connections/routing/connection-state';
import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import type { Route } from '@/database/schema/services';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import type { AddressResult, TestReport } from '../connection-test/test-report';

interface ResultSources {
  settings: ConnectionSettings;
  initialSettings: ConnectionSettings;
  report?: TestReport;
  /** The live connection of the service that is being edited. */
  summary?: ConnectionSummary;
}

/** The result for `route`, unless its address or the secrets have changed since the test. */
export function getTestedResult(
  { settings, report }: Pick<ResultSources, 'settings' | 'report'>,
  route: Route,
): AddressResult | undefined {
  const isCurrent =
    isEqual(report?.settings.addresses[route], settings.addresses[route]) &&
    isEqual(report?.settings.secrets, settings.secrets);
  return isCurrent ? report?.results[route] : undefined;
}

function getLiveCertificateResult(
  { settings, initialSettings, summary }: ResultSources,
  route: Route,
): AddressResult | undefined {
  const error = summary?.errorsByRoute?.[route];
  const isSavedAddress = isEqual(settings.addresses[route], initialSettings.addresses[route]);
  return isSavedAddress && error?.kind === 'certificate'
    ? { stage: 'reachability', status: 'failed', error }
    : undefined;
}

/** The results that still hold for the form's values. A saved address's certificate failure shows without a test. */
export function selectResults(sources: ResultSources): TestReport['results'] {
  return Object.fromEntries(
    ROUTES.map((route) => [route, getTestedResult(sources, route) ?? getLiveCertificateResult(sources, route)]),
  );
}
