import type { ComponentType, Ref } from 'react';

export interface TerminalViewHandle {
  postMessage(json: string): void;
}

export interface TerminalViewProps {
  ref: Ref<TerminalViewHandle>;
  onMessage: (json: string) => void;
}

/** Shows the page that the `terminal` workspace builds, and fills its parent. */
export type TerminalView = ComponentType<TerminalViewProps>;
