import { hasErrorKind, ServiceError } from './service-error';

/** Holds one service's cookie or token. The app keeps it in the secure store, so that a restart needs no new login. */
export interface SessionStore {
  readSession(): string | undefined;
  writeSession(session: string): void;
}

export function createMemorySessionStore(initialSession?: string): SessionStore {
  let storedSession = initialSession;
  return {
    readSession: () => storedSession,
    writeSession: (session) => {
      storedSession = session;
    },
  };
}

export type RunWithSession = <Result>(sendRequest: (session: string) => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs a request with a valid session. When the server refuses the session, it logs in once,
 * for all parallel requests together, and sends the request again; the server did not act on the refused one.
 * A refused login is never repeated, because servers ban addresses and lock accounts.
 */
export function createSessionRunner(store: SessionStore, logIn: () => Promise<string>): RunWithSession {
  let pendingLogin: Promise<string> | undefined;
  let isCredentialRefused = false;

  async function startLogin(): Promise<string> {
    if (isCredentialRefused) {
      throw new ServiceError('unauthorised', 'The credential was refused by an earlier login');
    }
    try {
      const session = await logIn();
      store.writeSession(session);
      return session;
    } catch (error) {
      isCredentialRefused = hasErrorKind(error, 'unauthorised');
      throw error;
    }
  }

  async function getSession(expiredSession?: string): Promise<string> {
    const storedSession = store.readSession();
    if (!pendingLogin && storedSession !== undefined && storedSession !== expiredSession) {
      return storedSession;
    }
    pendingLogin ??= startLogin().finally(() => {
      pendingLogin = undefined;
    });
    return pendingLogin;
  }

  return async (sendRequest) => {
    const session = await getSession();
    try {
      return await sendRequest(session);
    } catch (error) {
      if (!hasErrorKind(error, 'unauthorised')) {
        throw error;
      }
      return sendRequest(await getSession(session));
    }
  };
}
