import type { RemoteShell } from '@media-control/services/model/remote-shell';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';

import { createLineEditor } from './line-editor';
import { INITIAL_COMMANDS, PROMPT } from './script';

export function createRemoteShell(): RemoteShell {
  return {
    kind: 'scripted',
    async openConnection({ onData, onClose }) {
      const handleInput = createLineEditor();
      const transcript = PROMPT + INITIAL_COMMANDS.map((command) => handleInput(`${command}\r`)).join('');
      // As on a socket, no data arrives before the caller has the connection.
      setTimeout(() => onData(btoa(transcript)));
      return {
        write: (base64) => onData(btoa(handleInput(atob(base64)))),
        pause: noop,
        resume: noop,
        close: once(onClose),
      };
    },
  };
}
