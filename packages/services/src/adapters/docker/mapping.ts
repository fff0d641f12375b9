import type { Container } from '../../model/container-host';
import { mapContainerState, parseStatusText } from '../container-host/status-text';
import type { ContainerSummary } from './schemas';

export function mapContainer(
  { Id, Names, Image, State, Status, Labels, Ports }: ContainerSummary,
  context: Pick<Container, 'environmentId' | 'allowedActions'>,
): Container {
  return {
    ...context,
    id: Id,
    // A legacy link adds a name of the form "parent/alias".
    name: Names.find((name) => !name.includes('/')) ?? Id,
    image: Image,
    stackName: Labels['com.docker.compose.project'] ?? Labels['com.docker.stack.namespace'],
    state: mapContainerState(State),
    ...parseStatusText(Status),
    ports: Ports,
  };
}
