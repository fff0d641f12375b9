import type { ContainerReference } from '../../model/container-host';
import { type KomodoApi, UNPAGED } from './api';
import { deploymentsSchema, type KomodoStack, stackDetailsSchema, stackServicesSchema, stacksSchema } from './schemas';

/** A container that belongs to one of Komodo's stacks or deployments. Komodo cannot update any other. */
export interface ManagedContainer extends ContainerReference {
  stackName?: string;
  hasUpdate: boolean;
  canUpdate: boolean;
  keepsAnonymousVolumes(): Promise<boolean>;
  applyUpdate(): Promise<void>;
}

async function listStackContainers(api: KomodoApi, { id, name, info }: KomodoStack): Promise<ManagedContainer[]> {
  const [services, { canExecute }] = await Promise.all([
    api.readResource(stackServicesSchema, 'ListStackServices', { stack: id }),
    api.getPermission({ type: 'Stack', id }),
  ]);
  return services.map(({ service, container }) => ({
    environmentId: info.server_id,
    containerId: container.name,
    stackName: name,
    hasUpdate: info.services.some((entry) => entry.service === service && entry.update_available),
    canUpdate: canExecute,
    // Compose passes them on to the new container, unless Komodo runs "down" first.
    async keepsAnonymousVolumes() {
      const { config } = await api.readResource(stackDetailsSchema, 'GetStack', { stack: id });
      return !config.destroy_before_deploy;
    },
    async applyUpdate() {
      const params = { stack: id, services: [service] };
      await api.runExecution('PullStack', params);
      await api.runExecution('DeployStack', params);
    },
  }));
}

async function listDeploymentContainers(api: KomodoApi): Promise<ManagedContainer[]> {
  const deployments = await api.readResource(deploymentsSchema, 'ListDeployments', UNPAGED);
  return Promise.all(
    deployments.map(async ({ id, name, info }) => ({
      environmentId: info.server_id,
      containerId: info.custom_name ?? name,
      hasUpdate: info.update_available,
      canUpdate: (await api.getPermission({ type: 'Deployment', id })).canExecute,
      keepsAnonymousVolumes: async () => false,
      applyUpdate: () => api.runExecution('Deploy', { deployment: id }),
    })),
  );
}

export async function listManagedContainers(api: KomodoApi): Promise<ManagedContainer[]> {
  const stacks = await api.readResource(stacksSchema, 'ListStacks', UNPAGED);
  const containerLists = await Promise.all([
    listDeploymentContainers(api),
    ...stacks.map((stack) => listStackContainers(api, stack)),
  ]);
  return containerLists.flat();
}
