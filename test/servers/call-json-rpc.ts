import { z } from 'zod';

const successSchema = z.object({ result: z.unknown(), error: z.null().optional() });

/** Calls a real server without the app's client, so that the result can check an adapter. */
export async function callJsonRpc(
  url: string,
  method: string,
  params: unknown[],
  headers: Record<string, string> = {},
): Promise<{ result: unknown; headers: Headers }> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ jsonrpc: '2.0', id: 1, method, params }),
  });
  const { result } = successSchema.parse(await response.json(), { reportInput: true });
  return { result, headers: response.headers };
}
