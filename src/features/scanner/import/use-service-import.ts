import { getHostName } from '@media-control/services/http/service-url';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { requiresTrustedNetwork } from '@/connections/routing/network-trust';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { listInsecureOrigins } from '@/features/services/connection-test/connection-settings';
import { useInsecureOriginPrompt } from '@/features/services/connection-test/use-insecure-origin-prompt';
import { useNetworkNamePrompt } from '@/features/services/form/use-network-name-prompt';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';

import type { Candidate } from './candidate';
import { createCandidateSettings, importCandidate, type ImportOutcome } from './import-candidate';
import { createImportRow, type ImportRow } from './import-rows';

interface ServiceImport {
  rows: ImportRow[];
  selectedCandidates: Candidate[];
  /** On the free tier, selecting a candidate deselects the previous one. */
  toggleCandidate: (candidate: Candidate) => void;
  importSelection: () => Promise<void>;
}

function findInsecureHostName(candidate: Candidate): string | undefined {
  return listInsecureOrigins(createCandidateSettings(candidate)).map(getHostName)[0];
}

export function useServiceImport(candidates: Candidate[]): ServiceImport {
  const runtime = useRuntime();
  const services = useServices();
  const canSelectSeveral = useRuntimeState(canUsePaidFeatures);
  const confirmInsecureOrigins = useInsecureOriginPrompt({ addresses: {} });
  const promptForNetworkName = useNetworkNamePrompt();
  const showStorageError = useShowStorageError();
  const [earlierServiceIds] = useState(services.map(({ id }) => id));
  const [selectionOverride, setSelectionOverride] = useState<string[]>();
  const [outcomes, setOutcomes] = useState(new Map<string, ImportOutcome>());

  const [earlierServices, addedServices] = partition(services, ({ id }) => earlierServiceIds.includes(id));
  const rows = candidates.map((candidate) => createImportRow(candidate, { earlierServices, addedServices, outcomes }));
  const defaultNames = canSelectSeveral ? candidates.map(({ containerName }) => containerName) : [];
  const selectedNames = selectionOverride ?? defaultNames;
  const selectedCandidates = rows
    .filter(({ status, candidate }) => status === 'selectable' && selectedNames.includes(candidate.containerName))
    .map(({ candidate }) => candidate);

  function recordOutcome({ containerName }: Candidate, outcome: ImportOutcome): void {
    setOutcomes((previousOutcomes) => new Map(previousOutcomes).set(containerName, outcome));
  }

  async function runImport(candidate: Candidate): Promise<void> {
    recordOutcome(candidate, { status: 'testing' });
    try {
      recordOutcome(candidate, await importCandidate(runtime, candidate));
    } catch {
      recordOutcome(candidate, { status: 'failed' });
      showStorageError();
    }
  }

  /** Asks once for each public host, because the services of one server differ only in their port. */
  async function confirmSelection(): Promise<Candidate[]> {
    const declinedHostNames: (string | undefined)[] = [];
    for (const candidate of uniqBy(selectedCandidates, findInsecureHostName)) {
      if (!(await confirmInsecureOrigins(createCandidateSettings(candidate)))) {
        declinedHostNames.push(findInsecureHostName(candidate));
      }
    }
    return selectedCandidates.filter((candidate) => !declinedHostNames.includes(findInsecureHostName(candidate)));
  }

  async function importSelection(): Promise<void> {
    const confirmedCandidates = await confirmSelection();
    const localAddresses = confirmedCandidates.map((candidate) => createCandidateSettings(candidate).addresses.local);
    await promptForNetworkName(localAddresses.find((address) => address && requiresTrustedNetwork(address.url)));
    await Promise.all(confirmedCandidates.map(runImport));
  }

  return {
    rows,
    selectedCandidates,
    toggleCandidate: ({ containerName }) => {
      const names = xor(selectedNames, [containerName]);
      setSelectionOverride(canSelectSeveral ? names : names.filter((name) => name === containerName));
    },
    importSelection,
  };
}
