import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { HostKey } from '@media-control/terminal/protocol';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { createServiceTarget } from '@/features/terminal/session/shell-target';
import { createTerminalSession, type TerminalSession } from '@/features/terminal/session/terminal-session';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { SignInError, verifySignIn } from './verify-sign-in';

interface SignInTest {
  /** The form draws this session's page and its prompts. */
  session: TerminalSession;
  /** `remoteShell` connects to `url`, one of the addresses in `settings`. */
  testSignIn: (settings: ConnectionSettings, remoteShell: RemoteShell, url: string) => Promise<void>;
  /** The key that the user approved in a test, while `settings` has the address that presented it. */
  findApprovedKey: (settings: ConnectionSettings) => HostKey | undefined;
}

/** Signs in with a form's unsaved values. The pinned key of `editedService` applies to them too. */
export function useSignInTest(editedService?: Service): SignInTest {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [session] = useState(() => createTerminalSession(runtime));
  const approvalRef = useRef<{ url: string; hostKey: HostKey }>(undefined);

  useEffect(() => session.disconnect, [session]);

  function findApprovedKey({ addresses }: ConnectionSettings): HostKey | undefined {
    const approval = approvalRef.current;
    return Object.values(addresses).some(({ url }) => url === approval?.url) ? approval?.hostKey : undefined;
  }

  async function testSignIn(settings: ConnectionSettings, remoteShell: RemoteShell, url: string): Promise<void> {
    const savedTarget = editedService && createServiceTarget(runtime, editedService);
    const trustedKey = (await savedTarget?.findPinnedKey()) ?? findApprovedKey(settings);
    // The user may have discarded the form while the address was probed.
    if (!navigation.isFocused()) {
      throw new SignInError('closedByUser');
    }
    await verifySignIn(session, {
      runConnection: (relayUntilEnded) => relayUntilEnded(remoteShell),
      findPinnedKey: () => Promise.resolve(trustedKey),
      pinKey(hostKey) {
        if (!trustedKey) {
          approvalRef.current = { url, hostKey };
        }
      },
      recordChangedKey: savedTarget?.recordChangedKey,
      readSecrets: () => Promise.resolve(settings.secrets),
    });
  }

  return { session, testSignIn, findApprovedKey };
}
