import { type Context, Hono } from 'hono';

export interface RpcCall {
  method: string;
  params: unknown[];
}

/** Answers JSON-RPC calls at `path` and records them in order. */
export function createFakeJsonRpc(
  path: string,
  handleCall: (call: RpcCall, context: Context) => Response,
): { app: Hono; calls: RpcCall[] } {
  const app = new Hono();
  const calls: RpcCall[] = [];
  app.post(path, async (context) => {
    const { method, params } = await context.req.json<RpcCall>();
    calls.push({ method, params });
    return handleCall({ method, params }, context);
  });
  return { app, calls };
}
