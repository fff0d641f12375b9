import { clamp } from 'es-toolkit/math/clamp';

import { OUTPUT_LINES_BY_COMMAND, PROMPT } from './script';

const CLEAR_SCREEN = '\x1b[H\x1b[2J';
const ERASE_CHARACTER = '\b \b';
const KEYS = { enter: '\r', tab: '\t', backspace: '\x7f', ctrlC: '\x03', ctrlU: '\x15', up: '\x1b[A', down: '\x1b[B' };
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

  function replaceLine(newLine: string): string {
    const output = ERASE_CHARACTER.repeat(line.length) + newLine;
    line = newLine;
    return output;
  }

  function submitLine(command: string): string {
    line = '';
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
    const character = /^[ -~]$/.test(key) ? key : '';
    line += character;
    return character;
  }

  function handleKey(key: string): string {
    switch (key) {
      case KEYS.enter:
        return submitLine(line.trim());
      case KEYS.ctrlC:
        return `^C${submitLine('')}`;
      case KEYS.ctrlU:
        return replaceLine('');
      case KEYS.backspace:
        return replaceLine(line.slice(0, -1));
      case KEYS.tab:
        return replaceLine(COMMANDS.find((command) => command.startsWith(line)) ?? line);
      case KEYS.up:
        return recallHistory(-1);
      case KEYS.down:
        return recallHistory(1);
      default:
        return insertCharacter(key);
    }
  }

  // The terminal sends each escape sequence as an input of its own.
  return (input) => (input.startsWith('\x1b') ? [input] : input.split('')).map(handleKey).join('');
}
