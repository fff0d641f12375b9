import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useRouteCompanion } from '@/features/companion/use-route-companion';
import { ServiceForm } from '@/features/services/form/service-form';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { type Candidate, createCandidateFormValues } from './candidate';
import { discoveryQuery } from './discovery-query';
import type { ImportStatus } from './import-rows';

/** The list's last result, read once so that the form's initial values do not change. */
function useCachedCandidates(): Candidate[] | undefined {
  const runtime = useRuntime();
  const service = useRouteCompanion();
  const queryKey = service && discoveryQuery.getOptions(runtime, { service, parameters: {} }).queryKey;
  const [candidates] = useState(() => queryKey && runtime.queryClient.getQueryData<Candidate[]>(queryKey));
  return candidates;
}

/** The Add Service form for a discovered service that lacks a credential or a reachable address. */
export function DiscoveredServiceScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { containerName, status } = useLocalSearchParams<{ containerName?: string; status?: ImportStatus }>();
  const candidate = useCachedCandidates()?.find((cachedCandidate) => cachedCandidate.containerName === containerName);

  if (!candidate) {
    return <Redirect href="/services" />;
  }
  const apiKey = status === 'keyRefused' ? undefined : candidate.apiKey;
  return (
    <>
      <ScreenHeader title={formatMessage('serviceForm.addTitle', { service: candidate.name })} />
      <ServiceForm type={candidate.type} initialValues={createCandidateFormValues({ ...candidate, apiKey })} />
    </>
  );
}
