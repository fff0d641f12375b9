import { QueryClientProvider } from '@tanstack/react-query';
import { invariant } from 'es-toolkit/util/invariant';
import { createContext, type ReactNode, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Runtime, RuntimeState } from './runtime';

const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  invariant(runtime, 'useRuntime requires a RuntimeProvider');
  return runtime;
}

/** Renders again only when the selected value changes, by shallow comparison. */
export function useRuntimeState<Value>(selectValue: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().store, useShallow(selectValue));
}
