import { clamp } from 'es-toolkit/math/clamp';

import { OUTPUT_LINES_BY_COMMAND, PROMPT } from './script';

const CLEAR_SCREEN = '\x1b[H\x1b[2J';
const ERASE_CHARACTER = '\b \b';
const KEYS = {
  enter: '\r',
  tab: '\t',
  backspace: '\x7f',
  ctrlC: '\x03',
  ctrlU: '\x15',
  up: '\x1b[A',
  down: '\x1b[B',
  right: '\x1b[C',
  left: '\x1b[D',
  home: '\x1b[H',
  end: '\x1b[F',
};
const COMMANDS = [...OUTPUT_LINES_BY_COMMAND.keys(), 'clear', 'help'];

function runCommand(command: string): string {
  if (command === '' || command === 'clear') {
    return command && CLEAR_SCREEN;
  }
  const lines = command === 'help' ? COMMANDS : OUTPUT_LINES_BY_COMMAND.get(command);
  return (lines ?? [`${command}: command not found (try help)`]).map((line) => `${line}\r\n`).join('');
}

/** Returns a function that takes a terminal's input and returns the shell's output. It accepts only ASCII. */
export function createLineEditor(): (input: string) => string {
  const history: string[] = [];
  let historyIndex = 0;
  let line = '';
  let cursorIndex = 0;

  function moveCursor(targetIndex: number): string {
    const previousIndex = cursorIndex;
    cursorIndex = clamp(targetIndex, 0, line.length);
    return cursorIndex < previousIndex
      ? '\b'.repeat(previousIndex - cursorIndex)
      : line.slice(previousIndex, cursorIndex);
  }

  /** Replaces the characters from `startIndex` up to the cursor with `text`, and redraws the rest of the line. */
  function replaceBeforeCursor(startIndex: number, text: string): string {
    const suffix = line.slice(cursorIndex);
    const erasure = suffix + ERASE_CHARACTER.repeat(line.length - startIndex);
    line = line.slice(0, startIndex) + text + suffix;
    cursorIndex = startIndex + text.length;
    return erasure + text + suffix + '\b'.repeat(suffix.length);
  }

  function replaceLine(newLine: string): string {
    return moveCursor(line.length) + replaceBeforeCursor(0, newLine);
  }

  function submitLine(command: string): string {
    line = '';
    cursorIndex = 0;
    if (command !== '') {
      history.push(command);
    }
    historyIndex = history.length;
    return `\r\n${runCommand(command)}${PROMPT}`;
  }

  function recallHistory(offset: number): string {
    historyIndex = clamp(historyIndex + offset, 0, history.length);
    return replaceLine(history[historyIndex] ?? '');
  }

  function insertCharacter(key: string): string {
    return /^[ -~]$/.test(key) ? replaceBeforeCursor(cursorIndex, key) : '';
  }

  function handleKey(key: string): string {
    switch (key) {
      case KEYS.enter:
        return submitLine(line.trim());
      case KEYS.ctrlC:
        return `^C${submitLine('')}`;
      case KEYS.ctrlU:
        return replaceBeforeCursor(0, '');
      case KEYS.backspace:
        return replaceBeforeCursor(Math.max(cursorIndex - 1, 0), '');
      case KEYS.tab:
        return replaceLine(COMMANDS.find((command) => command.startsWith(line)) ?? line);
      case KEYS.up:
        return recallHistory(-1);
      case KEYS.down:
        return recallHistory(1);
      case KEYS.left:
        return moveCursor(cursorIndex - 1);
      case KEYS.right:
        return moveCursor(cursorIndex + 1);
      case KEYS.home:
        return moveCursor(0);
      case KEYS.end:
        return moveCursor(line.length);
      default:
        return insertCharacter(key);
    }
  }

  // The terminal sends each escape sequence as an input of its own.
  return (input) => (input.startsWith('\x1b') ? [input] : input.split('')).map(handleKey).join('');
}
