import type { Viewer } from '@media-control/services/model/media-server';
import { zip } from 'es-toolkit/array/zip';
import { useEffect } from 'react';

import { viewersQuery } from '@/connections/queries/media-server-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import { selectViewer } from '@/connections/service-actions';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

export interface ViewerChoice {
  service: Service;
  viewers: Viewer[];
  selectedViewer?: Viewer;
}

/** The name that stands for all of `choices`: the viewer of the first server on which there is a choice to make. */
export function getViewerName(choices: ViewerChoice[]): string | undefined {
  return (choices.find(({ viewers }) => viewers.length > 1) ?? choices[0])?.selectedViewer?.name;
}

/** The viewers of each reachable media server. A stored viewer whom the server no longer lists is reset. */
export function useViewerChoices(): ViewerChoice[] {
  const runtime = useRuntime();
  const services = useServices('mediaServer');
  // The list is the same for every viewer, so it is cached without one and stays in place during a switch.
  const targets = services.map((service) => ({ service: { ...service, viewerId: null }, parameters: {} }));
  const results = useTargetQueries(viewersQuery, targets);

  const choices = zip(services, results).flatMap(([service, { data: viewers, error }]) => {
    const { viewerId } = service;
    const selectedViewer = viewers?.find(({ id, isDefault }) => (viewerId === null ? isDefault : id === viewerId));
    return viewers && !error ? [{ service, viewers, selectedViewer }] : [];
  });

  const invalidChoice = choices.find(({ service, selectedViewer }) => service.viewerId !== null && !selectedViewer);
  const serviceIdToReset = invalidChoice?.service.id;
  useEffect(() => {
    if (serviceIdToReset !== undefined) {
      void selectViewer(runtime, serviceIdToReset, null);
    }
  }, [runtime, serviceIdToReset]);

  return choices;
}
