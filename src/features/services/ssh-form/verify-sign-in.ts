import { ServiceError } from '@media-control/services/http/service-error';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { DisconnectReason, SessionState } from '@/features/terminal/session/session-state';
import type { ShellTarget } from '@/features/terminal/session/shell-target';
import type { TerminalSession } from '@/features/terminal/session/terminal-session';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { findRefusal, isCredentialRefused, type TestReport } from '../connection-test/test-report';

type SignInFailure = DisconnectReason | 'hostKeyChanged';

export class SignInError extends ServiceError {
  readonly failure: SignInFailure;

  constructor(failure: SignInFailure) {
    const isRefusal = failure === 'authenticationFailed' || failure === 'keyUnreadable';
    super(isRefusal ? 'unauthorised' : 'unreachable', `The SSH sign-in ended with ${failure}`);
    this.failure = failure;
  }
}

function waitForState({ store }: TerminalSession, isExpected: (state: SessionState) => boolean): Promise<SessionState> {
  return new Promise((resolve) => {
    function checkState(state: SessionState): void {
      if (isExpected(state)) {
        unsubscribe();
        resolve(state);
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

/** Opens a shell on `target` and closes it at once. Rejects with a `SignInError` if none opens. */
export async function verifySignIn(session: TerminalSession, target: ShellTarget): Promise<void> {
  await waitForState(session, ({ isPageReady }) => isPageReady);
  session.connect(target);
  const { shell } = await waitForState(session, (state) =>
    ['connected', 'disconnected', 'hostKeyChanged'].includes(state.shell.status),
  );
  session.disconnect();
  if (shell.status !== 'connected') {
    throw new SignInError(shell.status === 'disconnected' ? shell.reason : 'hostKeyChanged');
  }
}

/** Why `report` saw the credential refused, unless the user has edited it since. */
export function findCurrentRefusal(
  { authKind, secrets }: ConnectionSettings,
  report?: TestReport,
): 'authenticationFailed' | 'keyUnreadable' | undefined {
  if (
    report?.settings.authKind !== authKind ||
    !isEqual(report.settings.secrets, secrets) ||
    !isCredentialRefused(report)
  ) {
    return undefined;
  }
  const error = findRefusal(report.results);
  return error instanceof SignInError && error.failure === 'keyUnreadable' ? 'keyUnreadable' : 'authenticationFailed';
}
