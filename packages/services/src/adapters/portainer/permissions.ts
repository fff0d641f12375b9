import type { ContainerAction } from '../../model/container-host';
import type { PortainerUser } from './schemas';

const ADMINISTRATOR_ROLE = 1;

const REQUIRED_AUTHORIZATIONS: [ContainerAction, string][] = [
  ['start', 'DockerContainerStart'],
  ['stop', 'DockerContainerStop'],
  ['restart', 'DockerContainerRestart'],
  ['update', 'DockerContainerCreate'],
];

/** The Community Edition has no roles per environment: its users control every container that they can list. */
export function getAllowedActions(user: PortainerUser | undefined, environmentId: string): ContainerAction[] {
  const authorizations = user?.EndpointAuthorizations[environmentId] ?? {};
  const isUnrestricted = user?.Role === ADMINISTRATOR_ROLE || Object.keys(authorizations).length === 0;
  return REQUIRED_AUTHORIZATIONS.filter(([, name]) => isUnrestricted || authorizations[name]).map(([action]) => action);
}
