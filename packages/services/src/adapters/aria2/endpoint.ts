import type { JsonRpcEndpoint } from '../../http/json-rpc';

export const RPC_ENDPOINT: JsonRpcEndpoint = {
  path: '/jsonrpc',
  // A wrong secret has the same status and code as any other fault.
  classifyFault: ({ message }) => ({ kind: message === 'Unauthorized' ? 'unauthorised' : 'rejected' }),
};
