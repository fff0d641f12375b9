import type { JsonRpcEndpoint } from '../../http/json-rpc';

const NOT_AUTHENTICATED_CODE = 1;
const DUPLICATE_PATTERN = /Torrent already (in session|being added)/;

/** The endpoint of Deluge's web interface, which forwards calls to a daemon. */
export const WEB_ENDPOINT: JsonRpcEndpoint = {
  path: '/json',
  classifyFault: ({ code, message }) => ({
    kind: code === NOT_AUTHENTICATED_CODE ? 'unauthorised' : 'rejected',
    reason: DUPLICATE_PATTERN.test(message) ? 'alreadyAdded' : undefined,
  }),
};
