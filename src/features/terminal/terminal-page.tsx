import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';

import type { TerminalSession } from './session/terminal-session';

export function TerminalPage({ session: { attachView, receiveMessage } }: { session: TerminalSession }): ReactNode {
  const { platform } = useRuntime();
  const { data: TerminalView } = useQuery({
    queryKey: ['terminalView'],
    queryFn: platform.loadTerminalView,
    staleTime: 'static',
    throwOnError: true,
  });

  return TerminalView && <TerminalView ref={attachView} onMessage={receiveMessage} />;
}
