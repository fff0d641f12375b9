import { type DockerApi, ignoreErrorStatus } from '@media-control/services/adapters/docker/api';
import { makeOptionalList, makeRowList, optionalTextSchema } from '@media-control/services/parsing/tolerant-schemas';
import { z } from '@media-control/tree-shaken/zod';
import { mapValues } from 'es-toolkit/object/mapValues';

// These drivers give a container its own address on the host's network.
const LAN_DRIVERS = ['macvlan', 'ipvlan'];

const containerSchema = z
  .object({
    Id: z.string(),
    Names: makeOptionalList(z.string()),
    Image: z.string(),
    State: z.string(),
    Ports: makeOptionalList(
      z.object({ IP: optionalTextSchema, PrivatePort: z.number(), PublicPort: z.number(), Type: z.literal('tcp') }),
    ),
    HostConfig: z.object({ NetworkMode: z.string() }).catch({ NetworkMode: 'default' }),
    NetworkSettings: z
      .object({ Networks: z.record(z.string(), z.object({ IPAddress: optionalTextSchema })) })
      .catch({ Networks: {} }),
  })
  .transform((summary) => ({
    id: summary.Id,
    names: summary.Names.map((name) => name.replace(/^\//, '')),
    image: summary.Image,
    isRunning: summary.State === 'running',
    publishedPorts: summary.Ports.map((port) => ({
      hostAddress: port.IP ?? '0.0.0.0',
      hostPort: port.PublicPort,
      containerPort: port.PrivatePort,
    })),
    networkMode: summary.HostConfig.NetworkMode,
    addressesByNetwork: mapValues(summary.NetworkSettings.Networks, (endpoint) => endpoint.IPAddress),
  }));

const networksSchema = makeRowList(z.object({ Name: z.string(), Driver: z.string() }));

export type NetworkedContainer = z.infer<typeof containerSchema>;

export interface Topology {
  containers: NetworkedContainer[];
  lanNetworkNames: string[];
}

export async function fetchTopology(api: DockerApi): Promise<Topology> {
  const [containers, networks = []] = await Promise.all([
    api.requestJson(makeRowList(containerSchema), { path: '/containers/json', query: { all: true } }),
    // A socket proxy may refuse this route.
    api.requestJson(networksSchema, { path: '/networks' }).catch(ignoreErrorStatus),
  ]);
  const lanNetworkNames = networks.filter(({ Driver }) => LAN_DRIVERS.includes(Driver)).map(({ Name }) => Name);
  return { containers, lanNetworkNames };
}
