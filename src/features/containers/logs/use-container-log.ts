import type { ServiceError } from '@media-control/services/http/service-error';
import { type Container, getContainerReference } from '@media-control/services/model/container-host';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServiceStream } from '@/connections/use-service-stream';

import { type BufferedLine, createLogBuffer } from './log-buffer';

export interface ContainerLog {
  /** Absent until the stream has opened. */
  lines?: BufferedLine[];
  error?: ServiceError;
}

/** Follows one container's log. The calling component must have the container's id as its key. */
export function useContainerLog(serviceId: string, container: Container, tailLineCount: number): ContainerLog {
  const [buffer] = useState(createLogBuffer);
  const error = useServiceStream({
    serviceId,
    capability: 'containerHost',
    runStream: (host, { signal, onOpen }) =>
      host.streamLogs({
        ...getContainerReference(container),
        tailLineCount,
        signal,
        onOpen: () => {
          buffer.beginStream();
          onOpen();
        },
        onLines: buffer.appendLines,
      }),
  });
  const { lines } = useStore(buffer.store);
  return { lines, error };
}
