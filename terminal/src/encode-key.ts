import type { Modifiers } from './protocol';

export const ESCAPE = '\x1b';

const CONTROL_CODE_MASK = 0x1f;

const CURSOR_KEY_LETTERS: Record<string, string> = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
};

const CHARACTERS_BY_KEY: Record<string, string> = { Escape: ESCAPE, Tab: '\t' };

/** The control codes that masking the character's code does not give. */
const IRREGULAR_CONTROL_CODES: Record<string, string> = { '/': '\x1f', '-': '\x1f', '?': '\x7f' };

function applyCtrl(character: string): string {
  return /^[ @-~]$/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) & CONTROL_CODE_MASK)
    : (IRREGULAR_CONTROL_CODES[character] ?? character);
}

/** Returns what xterm sends for `key`. Full-screen programs turn `isApplicationCursorMode` on. */
export function encodeKey(key: string, { ctrl, alt }: Modifiers, isApplicationCursorMode: boolean): string {
  const cursorLetter = CURSOR_KEY_LETTERS[key];
  if (cursorLetter === undefined) {
    const character = CHARACTERS_BY_KEY[key] ?? key;
    return (alt ? ESCAPE : '') + (ctrl ? applyCtrl(character) : character);
  }
  if (ctrl || alt) {
    const modifierParameter = 1 + (alt ? 2 : 0) + (ctrl ? 4 : 0);
    return `${ESCAPE}[1;${modifierParameter}${cursorLetter}`;
  }
  return ESCAPE + (isApplicationCursorMode ? 'O' : '[') + cursorLetter;
}
