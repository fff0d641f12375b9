import type { Terminal } from '@xterm/xterm';

import { addAppListener, postToApp } from './app-channel';
import { encodeKey, ESCAPE } from './encode-key';
import { NO_MODIFIERS } from './protocol';

/** Ctrl-E and Ctrl-U, so that text left at the prompt does not become part of a saved command. */
const CLEAR_LINE = '\x05\x15';

/** Passes what the user types, presses in the key row, pastes or runs to `write`, until `signal` aborts. */
export function forwardUserInput(terminal: Terminal, write: (bytes: Buffer) => void, signal: AbortSignal): void {
  let modifiers = NO_MODIFIERS;

  function writeKey(key: string): void {
    write(Buffer.from(encodeKey(key, modifiers, terminal.modes.applicationCursorKeysMode)));
    if (modifiers.ctrl || modifiers.alt) {
      modifiers = NO_MODIFIERS;
      postToApp({ type: 'modifiersReleased' });
    }
  }

  // An escape character in the text could end a bracketed paste early, and the rest would run as typed input.
  function pasteText(text: string): void {
    terminal.paste(text.replaceAll(ESCAPE, ''));
  }

  function runCommand(command: string): void {
    write(Buffer.from(CLEAR_LINE));
    pasteText(command);
    write(Buffer.from('\r'));
  }

  const subscriptions = [
    terminal.onData((data) => (data.length === 1 ? writeKey(data) : write(Buffer.from(data)))),
    terminal.onBinary((data) => write(Buffer.from(data, 'latin1'))),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((subscription) => subscription.dispose()));

  addAppListener('setModifiers', (message) => (modifiers = message.modifiers), { signal });
  addAppListener('pasteText', ({ text }) => pasteText(text), { signal });
  addAppListener('runCommand', ({ command }) => runCommand(command), { signal });
  addAppListener(
    'pressKey',
    ({ key }) => {
      terminal.scrollToBottom();
      writeKey(key);
    },
    { signal },
  );
}
