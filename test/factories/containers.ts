import type { Container, LogLine } from '@media-control/services/model/container-host';

export function createContainer({ name = 'web', ...overrides }: Partial<Container> = {}): Container {
  return {
    id: `${name}-id`,
    environmentId: 'atlas',
    name,
    image: 'example/app:latest',
    state: 'running',
    ports: [],
    allowedActions: ['start', 'stop', 'restart', 'update'],
    ...overrides,
  };
}

export function createLogLine(text: string, loggedAtMs?: number): LogLine {
  return { text, source: 'stdout', loggedAtMs };
}
