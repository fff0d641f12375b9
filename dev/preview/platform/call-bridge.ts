import { type BridgeRequests, getBridgePort } from '../../bridge/bridge-protocol';

/**
 * A browser opens at most six connections to one host, so a hanging service would queue every other call.
 * Each call therefore uses its own subdomain of `localhost`, all of which resolve to loopback (RFC 6761).
 */
function createBridgeUrl(endpoint: string): string {
  return `http://${crypto.randomUUID()}.localhost:${getBridgePort(Number(location.port))}${endpoint}`;
}

export async function callBridge<Endpoint extends keyof BridgeRequests>(
  endpoint: Endpoint,
  request: BridgeRequests[Endpoint],
  signal?: AbortSignal,
): Promise<Response> {
  const response = await fetch(createBridgeUrl(endpoint), { method: 'POST', body: JSON.stringify(request), signal });
  if (!response.ok) {
    throw new Error(`Bridge endpoint ${endpoint} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}
