import type { Duplex } from 'stream';

import type { Terminal } from '@xterm/xterm';

import { postToApp } from './app-channel';
import { createOutputWriter } from './output-writer';
import { forwardUserInput } from './user-input';

/** Leaves the alternate screen, turns mouse reports off and performs a soft reset (DECSTR). */
const RESET_MODES = '\x1b[?47l\x1b[?1000l\x1b[!p';

/** Connects a shell's input and output to `terminal`, below whatever an earlier shell has left there. */
export function attachShell(terminal: Terminal, shell: Duplex, signal: AbortSignal): void {
  terminal.write(terminal.buffer.normal.cursorX > 0 ? `${RESET_MODES}\r\n` : RESET_MODES);
  const { writeOutput, handleInput } = createOutputWriter((chunk) => terminal.write(chunk));

  function writeInput(bytes: Buffer): void {
    handleInput(bytes);
    shell.write(bytes);
  }

  shell.on('data', writeOutput);
  forwardUserInput(terminal, writeInput, signal);
  postToApp({ type: 'shellOpened' });
}
