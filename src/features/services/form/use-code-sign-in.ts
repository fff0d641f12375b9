import type { HttpClient } from '@media-control/services/http/http-client';
import { hasErrorKind, type ServiceError, toServiceError } from '@media-control/services/http/service-error';
import type { CodeSignIn, SignInChallenge } from '@media-control/services/model/code-sign-in';
import { delay } from 'es-toolkit/promise/delay';
import { openURL } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { createPublicHttpClient } from '@/connections/service-http-client';
import type { ForegroundMonitor } from '@/platform/foreground-monitor/foreground-monitor';

const POLL_INTERVAL_MS = 2_000;

/** Resolves to undefined when the service answers at none of the form's addresses. */
export type ConnectToService = () => Promise<HttpClient | undefined>;

export type CodeSignInState =
  | { status: 'idle' | 'starting' | 'serviceNotFound' }
  | { status: 'waiting'; challenge: SignInChallenge }
  | { status: 'failed'; error: ServiceError };

interface CodeSignInOptions {
  codeSignIn: CodeSignIn;
  connectToService: ConnectToService;
  onToken: (token: string) => void;
}

interface CodeSignInModel {
  state: CodeSignInState;
  startSignIn: () => void;
  cancelSignIn: () => void;
}

/** A lost connection counts as no answer: the system cuts requests while the user approves in another app. */
async function pollToken(challenge: SignInChallenge): Promise<string | null> {
  try {
    return await challenge.pollToken();
  } catch (error) {
    if (hasErrorKind(error, 'unreachable', 'timeout')) {
      return null;
    }
    throw error;
  }
}

async function waitForToken(
  challenge: SignInChallenge,
  foregroundMonitor: ForegroundMonitor,
  signal: AbortSignal,
): Promise<string> {
  let token: string | null = null;
  while (token === null) {
    await delay(POLL_INTERVAL_MS, { signal });
    token = foregroundMonitor.isInForeground() ? await pollToken(challenge) : null;
  }
  signal.throwIfAborted();
  return token;
}

export function useCodeSignIn({ codeSignIn, connectToService, onToken }: CodeSignInOptions): CodeSignInModel {
  const { platform, device } = useRuntime();
  const [state, setState] = useState<CodeSignInState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runSignIn(signal: AbortSignal): Promise<void> {
    setState({ status: 'starting' });
    const { origin } = codeSignIn;
    const http = origin === undefined ? await connectToService() : createPublicHttpClient(platform, origin);
    if (!http) {
      setState({ status: 'serviceNotFound' });
      return;
    }
    const challenge = await codeSignIn.startChallenge(http, device);
    signal.throwIfAborted();
    setState({ status: 'waiting', challenge });
    if (challenge.url !== undefined && challenge.code === undefined) {
      void openURL(challenge.url);
    }
    onToken(await waitForToken(challenge, platform.foregroundMonitor, signal));
    setState({ status: 'idle' });
  }

  return {
    state,
    startSignIn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      runSignIn(signal).catch((error: unknown) => {
        if (!signal.aborted) {
          setState({ status: 'failed', error: toServiceError(error) });
        }
      });
    },
    cancelSignIn() {
      abortControllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
