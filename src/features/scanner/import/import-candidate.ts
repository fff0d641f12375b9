import type { ServiceError } from '@media-control/services/http/service-error';
import { getServiceDefinition } from '@media-control/services/registry';

import type { Runtime } from '@/connections/runtime';
import { saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import type { ConnectionSettings } from '@/features/services/connection-test/connection-settings';
import { runConnectionTest } from '@/features/services/connection-test/run-connection-test';
import {
  createDraftFromReport,
  hasPassedAddress,
  isCredentialRefused,
  type TestReport,
} from '@/features/services/connection-test/test-report';
import { readConnectionSettings } from '@/features/services/form/form-values';

import { type Candidate, createCandidateFormValues } from './candidate';

export interface ImportOutcome {
  status: 'testing' | 'added' | 'alreadyAdded' | 'needsSignIn' | 'keyRefused' | 'failed' | 'limitReached';
  /** Why the connection test failed. */
  error?: ServiceError;
}

/** Without a discovered key, the settings have no credential. */
export function createCandidateSettings(candidate: Candidate): ConnectionSettings {
  const values = createCandidateFormValues(candidate);
  const authKind = values.credentials.apiKey === '' ? 'none' : values.authKind;
  return readConnectionSettings(candidate.type, { ...values, authKind });
}

/** Recognises a service that the user saved under another address. */
async function isKeySaved({ store, platform }: Runtime, { type, apiKey }: Candidate): Promise<boolean> {
  const services = store.getState().services.filter((service) => service.type === type);
  const savedSecrets = await Promise.all(
    services.map(({ secretRef }) => readServiceSecrets(platform.secretStore, secretRef)),
  );
  return savedSecrets.some((secrets) => secrets?.credentials.apiKey === apiKey);
}

function classifyFailure(report: TestReport, hasKey: boolean): ImportOutcome {
  const [result] = Object.values(report.results);
  if (!hasKey && result?.probe) {
    return { status: 'needsSignIn' };
  }
  return isCredentialRefused(report) ? { status: 'keyRefused' } : { status: 'failed', error: result?.error };
}

/** Runs the form's connection test, and saves `candidate` if it passes. Rejects only when the device's storage fails. */
export async function importCandidate(runtime: Runtime, candidate: Candidate): Promise<ImportOutcome> {
  const settings = createCandidateSettings(candidate);
  const hasKey = settings.authKind !== 'none';
  if (hasKey && (await isKeySaved(runtime, candidate))) {
    return { status: 'alreadyAdded' };
  }

  const isProbeOnly = !getServiceDefinition(candidate.type).authKinds.includes(settings.authKind);
  const report = await runConnectionTest(runtime, settings, { isProbeOnly });
  if (!hasPassedAddress(report)) {
    return classifyFailure(report, hasKey);
  }
  const saveResult = await saveService(runtime, createDraftFromReport(candidate.name, report));
  return { status: saveResult === 'saved' ? 'added' : saveResult };
}
