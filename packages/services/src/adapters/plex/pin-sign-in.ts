import { z } from '@media-control/tree-shaken/zod';

import { encodeParameters } from '../../http/query-string';
import type { CodeSignIn } from '../../model/code-sign-in';
import { CLIENT_NAME } from '../../model/device';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';
import { refinePollError } from '../media-server/errors';
import { PLEX_TV_ORIGIN } from './account';
import { getClientParameters } from './client-identity';

const APPROVAL_URL = 'https://app.plex.tv/auth';

const pinSchema = z.object({ id: z.number(), code: z.string(), authToken: optionalTextSchema });

/** A strong PIN is too long to type, so it is part of the approval URL. */
export const pinSignIn: CodeSignIn = {
  origin: PLEX_TV_ORIGIN,

  async startChallenge(http, device) {
    const client = http.withDefaults({ headers: getClientParameters(device) });
    const { id, code } = await client.requestJson(pinSchema, {
      method: 'POST',
      path: '/api/v2/pins',
      query: { strong: true },
    });
    return {
      url: `${APPROVAL_URL}#?${encodeParameters({ clientID: device.id, code, 'context[device][product]': CLIENT_NAME })}`,
      async pollToken() {
        const pin = await client.requestJson(pinSchema, { path: `/api/v2/pins/${id}`, refineError: refinePollError });
        return pin.authToken ?? null;
      },
    };
  },
};
