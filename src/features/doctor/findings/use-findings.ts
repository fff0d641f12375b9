import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { type FindingChange, listFindings } from '@/database/repositories/finding-repository';
import type { Finding } from '@/database/schema/findings';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';

import { isFindingActive, sortFindings } from './finding-state';
import { changeFinding, FINDINGS_QUERY_KEY } from './finding-store';

/** Undefined until the database has answered. Renders again only when the selected value changes. */
export function useFindings<Value>(select: (findings: Finding[]) => Value): Value | undefined {
  const { database } = useRuntime();
  const serviceIds = useServices().map(({ id }) => id);
  return useQuery({
    queryKey: [...FINDINGS_QUERY_KEY, serviceIds],
    queryFn: async () => sortFindings(await listFindings(database, serviceIds)),
    select,
    staleTime: Infinity,
    // Sample mode reuses its service ids, and starts without findings each time.
    gcTime: 0,
  }).data;
}

export function useActiveFindings(): Finding[] {
  return useFindings((findings) => findings.filter(isFindingActive)) ?? [];
}

/** Null when there is no such finding, as after its cause has gone. */
export function useFinding(findingId: string | undefined): Finding | null | undefined {
  return useFindings((findings) => findings.find(({ id }) => id === findingId) ?? null);
}

/** The active finding that explains the download. */
export function useDownloadFinding(downloadId: string | undefined): Finding | undefined {
  return useFindings((findings) =>
    findings.find(
      (finding) => isFindingActive(finding) && finding.diagnosis.downloadIds.some((id) => id === downloadId),
    ),
  );
}

/** Returns a function that stores a change. A failure becomes a toast. */
export function useChangeFinding(findingId: string): (change: FindingChange) => void {
  const runtime = useRuntime();
  const showStorageError = useShowStorageError();
  return useMutation({
    mutationFn: (change: FindingChange) => changeFinding(runtime, findingId, change),
    onError: showStorageError,
  }).mutate;
}
