import { type AppMessage, appMessageSchema, type PageMessage } from '@media-control/terminal/protocol';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useImperativeHandle } from 'react';

import type { TerminalViewHandle, TerminalViewProps } from '@/platform/terminal-view/terminal-view';

/** A terminal page whose server presents `page.hostKey` and accepts any credentials unless `page.signInReply` changes. */
export function createFakeTerminalPage() {
  const page = {
    hostKey: { keyType: 'ssh-ed25519', fingerprint: 'SHA256:first' },
    signInReply: { type: 'shellOpened' } as PageMessage,
    receivedMessages: [] as AppMessage[],
    onMessage: noop as (json: string) => void,
    postToApp: (message: PageMessage) => page.onMessage(JSON.stringify(message)),
  };

  function listReplies(message: AppMessage): PageMessage[] {
    switch (message.type) {
      case 'socketOpened':
        return [
          { type: 'connectionStarted' },
          message.protocol === 'ssh' ? { type: 'hostKeyPresented', hostKey: page.hostKey } : { type: 'shellOpened' },
        ];
      case 'approveHostKey':
        return [{ type: 'hostKeyVerified', hostKey: page.hostKey }];
      case 'authenticate':
        return [page.signInReply];
      case 'answerChallenge':
        return [{ type: 'shellOpened' }];
      default:
        return [];
    }
  }

  const view: TerminalViewHandle = {
    postMessage(json) {
      const message = appMessageSchema.parse(JSON.parse(json));
      page.receivedMessages.push(message);
      setTimeout(() => listReplies(message).forEach(page.postToApp));
    },
  };

  function loadPage(onMessage: (json: string) => void) {
    page.onMessage = onMessage;
    page.postToApp({ type: 'ready' });
  }

  function FakeTerminalView({ ref, onMessage }: TerminalViewProps) {
    useImperativeHandle(ref, () => view);
    useEffect(() => loadPage(onMessage), [onMessage]);
    return null;
  }

  return Object.assign(page, { view, loadPage, loadTerminalView: async () => FakeTerminalView });
}
