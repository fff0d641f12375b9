import {
  type AppMessage,
  type Appearance,
  type Modifiers,
  NO_MODIFIERS,
  pageMessageSchema,
} from '@media-control/terminal/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/connections/runtime';
import type { TerminalViewHandle } from '@/platform/terminal-view/terminal-view';

import type { SessionState } from './session-state';
import { openShellConnection, type ShellConnection } from './shell-connection';
import type { ShellTarget } from './shell-target';
import type { PostToPage } from './socket-relay';

/** One terminal page and its successive connections. */
export interface TerminalSession {
  store: StoreApi<SessionState>;
  attachView: (view: TerminalViewHandle | null) => void;
  receiveMessage: (json: string) => void;
  postToPage: PostToPage;
  setAppearance: (appearance: Appearance) => void;
  connect: (target: ShellTarget) => void;
  disconnect: () => void;
  /** Returns to the `waiting` status. */
  requestReconnection: () => void;
  approveHostKey: () => void;
  answerChallenge: (answers: string[]) => void;
  toggleModifier: (name: keyof Modifiers) => void;
  pasteClipboard: () => Promise<void>;
}

export function createTerminalSession(runtime: Runtime): TerminalSession {
  const { clipboard } = runtime.platform;
  const store = createStore<SessionState>(() => ({
    shell: { status: 'waiting' },
    isPageReady: false,
    modifiers: NO_MODIFIERS,
    hasSelection: false,
  }));
  let view: TerminalViewHandle | null = null;
  let connection: ShellConnection | undefined;
  let appearance: Appearance | undefined;

  function postToPage(message: AppMessage): void {
    view?.postMessage(JSON.stringify(message));
  }

  function sendAppearance(): void {
    if (appearance && store.getState().isPageReady) {
      postToPage({ type: 'setAppearance', appearance });
    }
  }

  /** A second call means that the system has replaced the page, and with it the connection's keys. */
  function handlePageReady(): void {
    connection?.close('connectionLost');
    store.setState({ isPageReady: true, hasSelection: false });
    sendAppearance();
  }

  function receiveMessage(json: string): void {
    const message = pageMessageSchema.parse(JSON.parse(json));
    switch (message.type) {
      case 'ready':
        handlePageReady();
        break;
      case 'modifiersReleased':
        store.setState({ modifiers: NO_MODIFIERS });
        break;
      case 'selectionChanged':
        store.setState({ hasSelection: message.hasSelection });
        break;
      case 'selectionCopied':
        void clipboard.writeText(message.text);
        break;
      default:
        connection?.handlePageMessage(message);
    }
  }

  function continueConnecting(message: AppMessage): void {
    store.setState({ shell: { status: 'connecting' } });
    postToPage(message);
  }

  return {
    store,
    receiveMessage,
    postToPage,
    attachView(newView) {
      view = newView;
    },
    setAppearance(newAppearance) {
      appearance = newAppearance;
      sendAppearance();
    },
    connect(target) {
      connection?.close('closedByUser');
      connection = openShellConnection({
        target,
        postToPage,
        onStateChange: (shell) => store.setState({ shell, modifiers: NO_MODIFIERS }),
      });
    },
    disconnect: () => connection?.close('closedByUser'),
    requestReconnection() {
      runtime.connections.checkConnections();
      store.setState({ shell: { status: 'waiting' } });
    },
    approveHostKey: () => continueConnecting({ type: 'approveHostKey' }),
    answerChallenge: (answers) => continueConnecting({ type: 'answerChallenge', answers }),
    toggleModifier(name) {
      store.setState(({ modifiers }) => ({ modifiers: { ...modifiers, [name]: !modifiers[name] } }));
      postToPage({ type: 'setModifiers', modifiers: store.getState().modifiers });
    },
    pasteClipboard: async () => postToPage({ type: 'pasteText', text: await clipboard.readText() }),
  };
}
