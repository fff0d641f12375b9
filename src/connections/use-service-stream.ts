import { reconnectWithBackoff } from '@media-control/services/http/reconnect-with-backoff';
import { type ServiceError, toServiceError } from '@media-control/services/http/service-error';
import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { type CapabilityTarget, readFromService } from './call-service';
import { useRuntime, useRuntimeState } from './runtime-context';

interface ServiceStreamOptions<Name extends CapabilityName> extends CapabilityTarget<Name> {
  /** Calls `onOpen` once connected, and settles when the stream ends. */
  runStream: (capability: Capabilities[Name], control: { signal: AbortSignal; onOpen: () => void }) => Promise<void>;
}

/**
 * Keeps a stream open while the screen has focus and the app is in the foreground, on whichever route is active.
 * Returns the failure that it is recovering from, if any.
 */
export function useServiceStream<Name extends CapabilityName>({
  serviceId,
  capability,
  runStream,
}: ServiceStreamOptions<Name>): ServiceError | undefined {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isInForeground = useRuntimeState((state) => state.isInForeground);
  const activeRoute = useRuntimeState((state) => state.connectionSnapshots[serviceId]?.summary.activeRoute);
  const [error, setError] = useState<ServiceError>();
  const runLatestStream = useEffectEvent(runStream);

  useEffect(() => {
    if (!isFocused || !isInForeground) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    const control = { signal, onOpen: () => setError(undefined) };

    void reconnectWithBackoff(
      () =>
        readFromService(runtime, { serviceId, capability }, (implementation) =>
          runLatestStream(implementation, control),
        ),
      signal,
      (streamError) => {
        if (!signal.aborted) {
          setError(toServiceError(streamError));
        }
      },
    );
    return () => abortController.abort();
  }, [runtime, serviceId, capability, isFocused, isInForeground, activeRoute]);

  return error;
}
