import {
  type Container,
  type ContainerHost,
  type ContainerReference,
  getContainerReference,
  type LogLine,
} from '@media-control/services/model/container-host';
import type { Adapter } from '@media-control/services/model/service-definition';
import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';

export function getContainerHost({ containerHost }: Adapter): ContainerHost {
  invariant(containerHost, 'The adapter lacks capability containerHost');
  return containerHost;
}

export async function fetchContainer(host: ContainerHost, name: string): Promise<Container> {
  const container = (await host.listContainers()).containers.find((candidate) => candidate.name === name);
  invariant(container, `No container has the name ${name}`);
  return container;
}

export async function fetchReference(host: ContainerHost, name: string): Promise<ContainerReference> {
  return getContainerReference(await fetchContainer(host, name));
}

/** `lines` grows until `completion` resolves. */
export function followLog(host: ContainerHost, reference: ContainerReference, tailLineCount = 100) {
  const abortController = new AbortController();
  const lines: LogLine[] = [];
  const completion = host.streamLogs({
    ...reference,
    tailLineCount,
    signal: abortController.signal,
    onOpen: noop,
    onLines: (newLines) => lines.push(...newLines),
  });
  return { lines, completion, closeStream: () => abortController.abort() };
}
