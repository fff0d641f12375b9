import type { AdapterContext } from '../../model/service-definition';
import { type ApiEntry, loginSchema } from './schemas';
import { AUTH_API, sendApiRequest } from './web-api';

const MAX_AUTH_VERSION = 7;
/** A hibernating NAS answers a login only when its drives have spun up. */
const LOGIN_TIMEOUT_MS = 60_000;
const SESSION_SEPARATOR = ' ';

/** A stored session is the session id and, after a login with a one-time code, the token that replaces later codes. */
export function parseSession(session = ''): { sessionId?: string; deviceToken?: string } {
  const [sessionId, deviceToken] = session.split(SESSION_SEPARATOR);
  return { sessionId, deviceToken };
}

export async function logIn(
  { http, credentials: { username, password, oneTimeCode }, sessionStore, device }: AdapterContext,
  { path, maxVersion }: ApiEntry,
): Promise<string> {
  const { deviceToken } = parseSession(sessionStore.readSession());
  const usesCode = deviceToken === undefined && Boolean(oneTimeCode);

  const login = await sendApiRequest(http, loginSchema, {
    api: AUTH_API,
    method: 'POST',
    path,
    timeoutMs: LOGIN_TIMEOUT_MS,
    form: {
      api: AUTH_API,
      version: Math.min(maxVersion, MAX_AUTH_VERSION),
      method: 'login',
      format: 'sid',
      account: username,
      passwd: password,
      device_name: device.name,
      device_id: deviceToken,
      ...(usesCode && { otp_code: oneTimeCode, enable_device_token: 'yes' }),
    },
  });

  const nextDeviceToken = usesCode ? (login.device_id ?? login.did) : deviceToken;
  return nextDeviceToken === undefined ? login.sid : login.sid + SESSION_SEPARATOR + nextDeviceToken;
}
