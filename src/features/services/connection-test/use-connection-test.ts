import type { Credentials } from '@media-control/services/model/service-definition';
import { getServiceDefinition } from '@media-control/services/registry';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import { requiresTrustedNetwork } from '@/connections/routing/network-trust';
import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import type { ConnectionSettings } from './connection-settings';
import { runConnectionTest } from './run-connection-test';
import { isCredentialRefused, type TestReport } from './test-report';
import { useInsecureOriginPrompt } from './use-insecure-origin-prompt';

export interface RunTestOptions {
  /** True only for the Test button and an untested form's Save: nothing else sends a refused credential again. */
  canRepeatRefusedLogin?: boolean;
  /** Finds the service without a credential, for a sign-in by code. */
  isProbeOnly?: boolean;
}

interface ConnectionTest {
  /** The latest report, which grows while the test runs. */
  report?: TestReport;
  isRunning: boolean;
  /** The credentials that the service refused last. */
  refusedCredentials?: Credentials;
  /** Resolves to undefined, with nothing sent, when the user declines an unencrypted address. */
  runTest: (settings: ConnectionSettings, options?: RunTestOptions) => Promise<TestReport | undefined>;
}

/** `summary` is the live connection of `editedService`, which is saved with `initialSettings`. */
export function useConnectionTest(
  initialSettings: ConnectionSettings,
  editedService?: Service,
  summary?: ConnectionSummary,
): ConnectionTest {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const confirmInsecureOrigins = useInsecureOriginPrompt(initialSettings);
  const [report, setReport] = useState<TestReport>();
  const [isRunning, setIsRunning] = useState(false);
  const [refusedCredentials, setRefusedCredentials] = useState(
    summary?.status === 'unauthorised' ? initialSettings.secrets.credentials : undefined,
  );

  /** An address that has refused its credential is not probed, so the live connection cannot identify it. */
  async function isSavedLocalAddressUnverified(url: string, { profileId }: Service): Promise<boolean> {
    if (summary?.errorsByRoute?.local?.details.reason === 'otherInstance') {
      return true;
    }
    return (
      summary?.activeRoute !== 'local' &&
      requiresTrustedNetwork(url) &&
      !(await runtime.networkTrust.isCurrentNetworkTrusted(profileId))
    );
  }

  async function confirmLocalAddress({ type, addresses }: ConnectionSettings): Promise<boolean> {
    const url = addresses.local?.url;
    const isSavedAddress = url !== undefined && url === editedService?.addresses.local?.url;
    if (!isSavedAddress || !(await isSavedLocalAddressUnverified(url, editedService))) {
      return true;
    }
    return confirm({
      title: formatMessage('serviceError.unconfirmedNetwork.title'),
      message: formatMessage('serviceError.unconfirmedNetwork.message', {
        service: getServiceDefinition(type).displayName,
      }),
      confirmLabel: formatMessage('remedy.confirmNetwork'),
      cancelLabel: formatMessage('serviceTest.denyNetwork'),
    });
  }

  async function runTest(settings: ConnectionSettings, options?: RunTestOptions): Promise<TestReport | undefined> {
    if (!(await confirmInsecureOrigins(settings))) {
      return undefined;
    }
    const isLocalAddressTrusted = await confirmLocalAddress(settings);
    const { credentials } = settings.secrets;
    const wasCredentialRefused = !options?.canRepeatRefusedLogin && isEqual(credentials, refusedCredentials);
    if (!wasCredentialRefused) {
      setRefusedCredentials(undefined);
    }

    setIsRunning(true);
    const finalReport = await runConnectionTest(runtime, settings, {
      isLocalAddressTrusted,
      wasCredentialRefused,
      isProbeOnly: options?.isProbeOnly,
      onProgress: setReport,
    });
    setIsRunning(false);

    if (isCredentialRefused(finalReport)) {
      setRefusedCredentials(credentials);
    }
    return finalReport;
  }

  return { report, isRunning, refusedCredentials, runTest };
}
