import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { TerminalSession } from '../session/terminal-session';
import { ChallengeForm } from './challenge-form';
import { UnknownHostKeyPrompt } from './host-key-prompts';

/** The question that the connection is waiting on, if there is one. */
export function SignInPrompt({ serviceName, session }: { serviceName: string; session: TerminalSession }): ReactNode {
  const shell = useStore(session.store, (state) => state.shell);
  const { approveHostKey, answerChallenge, disconnect } = session;
  const sharedProps = { serviceName, onCancel: disconnect };

  if (shell.status === 'hostKeyUnknown') {
    return <UnknownHostKeyPrompt {...sharedProps} hostKey={shell.hostKey} onTrust={approveHostKey} />;
  }
  if (shell.status === 'challenged') {
    return <ChallengeForm {...sharedProps} challenge={shell.challenge} onSubmit={answerChallenge} />;
  }
  return null;
}
