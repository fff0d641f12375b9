import type { Credentials } from '@media-control/services/model/service-definition';
import { difference, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';

import { type ConnectionSettings, listInsecureOrigins } from './connection-settings';
import { runConnectionTest } from './run-connection-test';
import { hasPassedAddress, isCredentialRefused, type TestReport } from './test-report';

export interface ConnectionTest {
  /** The latest report, which grows while the test runs. */
  report?: TestReport;
  isRunning: boolean;
  /** The credentials that the service refused last. */
  refusedCredentials?: Credentials;
  /** Resolves to undefined, with nothing sent, when the user declines an unencrypted address. */
  runTest: (
    settings: ConnectionSettings,
    options?: { canRepeatRefusedLogin: boolean },
  ) => Promise<TestReport | undefined>;
}

/** The unencrypted addresses in `initialSettings` were confirmed when they were saved. */
export function useConnectionTest(initialSettings: ConnectionSettings, isInitiallyRefused: boolean): ConnectionTest {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const [report, setReport] = useState<TestReport>();
  const [isRunning, setIsRunning] = useState(false);
  const [refusedCredentials, setRefusedCredentials] = useState(
    isInitiallyRefused ? initialSettings.secrets.credentials : undefined,
  );
  const [confirmedOrigins, setConfirmedOrigins] = useState(listInsecureOrigins(initialSettings));

  async function confirmInsecureOrigins(settings: ConnectionSettings): Promise<boolean> {
    for (const origin of difference(listInsecureOrigins(settings), confirmedOrigins)) {
      const isConfirmed = await confirm({
        title: formatMessage('serviceTest.insecure.title'),
        message: formatMessage('serviceTest.insecure.message', { host: new URL(origin).host }),
        confirmLabel: formatMessage('serviceTest.insecure.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      setConfirmedOrigins((origins) => [...origins, origin]);
    }
    return true;
  }

  function announceOutcome(hasPassed: boolean): void {
    AccessibilityInfo.announceForAccessibility(formatMessage(`serviceTest.status.${hasPassed ? 'passed' : 'failed'}`));
    if (hasPassed) {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  }

  const runTest: ConnectionTest['runTest'] = async (settings, options) => {
    if (!(await confirmInsecureOrigins(settings))) {
      return undefined;
    }
    const { credentials } = settings.secrets;
    const wasCredentialRefused = !options?.canRepeatRefusedLogin && isEqual(credentials, refusedCredentials);
    if (!wasCredentialRefused) {
      setRefusedCredentials(undefined);
    }

    setIsRunning(true);
    const finalReport = await runConnectionTest(runtime, settings, { wasCredentialRefused, onProgress: setReport });
    setIsRunning(false);

    if (isCredentialRefused(finalReport)) {
      setRefusedCredentials(credentials);
    }
    announceOutcome(hasPassedAddress(finalReport));
    return finalReport;
  };

  return { report, isRunning, refusedCredentials, runTest };
}
