import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { Viewer } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import { flagSchema, makeOptional, makeRowList, optionalTextSchema } from '../../parsing/tolerant-schemas';
import { addToken, getClientParameters } from './client-identity';

export const PLEX_TV_ORIGIN = 'https://plex.tv';

/** The viewer id of the credential's own user, which is known without a request to plex.tv. */
export const OWN_VIEWER_ID = 'own';

// A server on a LAN without internet access must not wait long for plex.tv.
const ACCOUNT_TIMEOUT_MS = 5_000;

const userSchema = z.object({ uuid: z.string(), title: z.string(), friendlyName: optionalTextSchema });
const ownUserSchema = userSchema.extend({ home: makeOptional(z.boolean()) });
const homeSchema = z.object({ users: makeRowList(userSchema.extend({ protected: makeOptional(z.boolean()) })) });
const switchedUserSchema = z.object({ authToken: z.string() });
const resourceListSchema = makeRowList(
  z.object({ clientIdentifier: z.string(), accessToken: z.string(), owned: flagSchema }),
);
const shareListSchema = makeRowList(
  z.object({
    id: z.number(),
    machineIdentifier: z.string(),
    invitedId: z.number(),
    invited: makeOptional(z.object({ title: z.string() })),
    deletedAt: optionalTextSchema,
  }),
);

type Resource = z.infer<typeof resourceListSchema>[number];

/** One account's access to one server. */
export type Share = z.infer<typeof shareListSchema>[number];

/** The credential's account on plex.tv. */
export interface PlexAccount {
  /** Leaves out the other Home users who have a PIN. */
  listViewers(): Promise<Viewer[]>;
  /** Resolves to undefined when the viewer has no access to the server `machineId`. */
  findServerToken(viewerId: string, machineId: string): Promise<string | undefined>;
  /** Includes the shares whose invitation has not been accepted yet. Fails unless the account owns the server. */
  listShares(machineId: string): Promise<Share[]>;
  deleteShare(share: Share): Promise<void>;
}

/** plex.tv refuses a token that is valid for one server only, which does not make it a wrong credential. */
function refineError(error: ServiceError): ServiceError {
  return error.kind === 'unauthorised' ? new ServiceError('forbidden', error.message, error.details) : error;
}

async function findServer(client: HttpClient, machineId: string): Promise<Resource | undefined> {
  const resources = await client.requestJson(resourceListSchema, { path: '/resources', query: { includeHttps: 1 } });
  return resources.find((resource) => resource.clientIdentifier === machineId);
}

export function createPlexAccount({ createPublicHttpClient, device }: AdapterContext, token: string): PlexAccount {
  const rootClient = createPublicHttpClient(PLEX_TV_ORIGIN).withDefaults({
    headers: getClientParameters(device),
    timeoutMs: ACCOUNT_TIMEOUT_MS,
    refineError,
  });
  const http = rootClient.withPathPrefix('/api/v2');
  const ownClient = addToken(http, token);

  async function createViewerClient(viewerId: string): Promise<HttpClient> {
    if (viewerId === OWN_VIEWER_ID) {
      return ownClient;
    }
    const path = `/home/users/${encodeURIComponent(viewerId)}/switch`;
    const { authToken } = await ownClient.requestJson(switchedUserSchema, { method: 'POST', path });
    return addToken(http, authToken);
  }

  return {
    async listViewers() {
      const ownUser = await ownClient.requestJson(ownUserSchema, { path: '/user' });
      const { users } = ownUser.home ? await ownClient.requestJson(homeSchema, { path: '/home/users' }) : { users: [] };
      const otherUsers = users.filter((user) => user.uuid !== ownUser.uuid && !user.protected);
      return [ownUser, ...otherUsers].map((user) => ({
        id: user === ownUser ? OWN_VIEWER_ID : user.uuid,
        name: user.friendlyName ?? user.title,
        isDefault: user === ownUser,
      }));
    },

    async findServerToken(viewerId, machineId) {
      const server = await findServer(await createViewerClient(viewerId), machineId);
      return server?.accessToken;
    },

    async listShares(machineId) {
      // Any other account gets empty lists, which would mean that nobody has access.
      if (!(await findServer(ownClient, machineId))?.owned) {
        throw new ServiceError('forbidden', `The account does not own the server ${machineId}`);
      }
      // A share moves from the pending list to the accepted one, so this order of reads misses none.
      const pendingShares = await ownClient.requestJson(shareListSchema, { path: '/shared_servers/owned/pending' });
      const acceptedShares = await ownClient.requestJson(shareListSchema, { path: '/shared_servers/owned/accepted' });
      return [...acceptedShares, ...pendingShares].filter(
        (share) => share.machineIdentifier === machineId && !share.deletedAt,
      );
    },

    // Unlike the v2 routes for friends, this one leaves the account's access to the owner's other servers.
    async deleteShare({ id, machineIdentifier }) {
      const path = `/api/servers/${encodeURIComponent(machineIdentifier)}/shared_servers/${id}`;
      await addToken(rootClient, token).sendRequest({ method: 'DELETE', path });
    },
  };
}
