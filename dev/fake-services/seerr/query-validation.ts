import type { Context } from 'hono';
import { z } from 'zod';

import { createHttpError } from '../http/responses';

const RESERVED_CHARACTER_PATTERN = /[:/?#[\]@!$&'()*+,;]/;

const bindingsSchema = z.object({ rawUrl: z.string() });

/** Rejects unknown parameters and unencoded reserved characters with 400, as Seerr's OpenAPI validator does. */
export function parseQuery<Shape extends z.ZodRawShape>(context: Context, shape: Shape): z.infer<z.ZodObject<Shape>> {
  for (const parameter of getRawUrl(context).split(/[?&]/).slice(1)) {
    const [name = '', value = ''] = parameter.split('=');
    if (RESERVED_CHARACTER_PATTERN.test(value)) {
      throw createHttpError(400, { message: `Parameter '${name}' must be url encoded.` });
    }
  }
  return z.strictObject(shape).parse(context.req.query());
}

/** `Request` percent-encodes an apostrophe in the query, so callers pass the URL as sent in the `rawUrl` binding. */
function getRawUrl(context: Context): string {
  return bindingsSchema.safeParse(context.env).data?.rawUrl ?? context.req.url;
}
