import { createLineEditor } from './line-editor';
import { SAMPLE_SAVED_COMMANDS } from './script';

test.each(SAMPLE_SAVED_COMMANDS)('knows the saved command $command', ({ command }) => {
  expect(createLineEditor()(`${command}\r`)).not.toContain('command not found');
});

test.each([
  ['Backspace', ['zpool status -xx\x7f']],
  ['Tab', ['zp\t']],
  ['Ctrl-U', ['ls\x15zpool status -x']],
  ['the up arrow', ['zpool status -x\r', '\x1b[A']],
  ['the left arrow', ['zpool status x', '\x1b[D', '-']],
  ['the right arrow', ['zzpool status -x', '\x1b[H', '\x1b[C', '\x7f']],
  ['Home', ['pool status -x', '\x1b[H', 'z']],
  ['End', ['zpool status -', '\x1b[H', '\x1b[F', 'x']],
])('edits the line with %s', (_key, inputs) => {
  const handleInput = createLineEditor();
  inputs.forEach((input) => handleInput(input));

  expect(handleInput('\r')).toContain('all pools are healthy');
});

test('redraws the rest of the line after an insertion, and moves the cursor back', () => {
  const handleInput = createLineEditor();
  handleInput('ac');
  handleInput('\x1b[D');

  expect(handleInput('b')).toBe('c\b \bbc\b');
});

test('points to help after an unknown command', () => {
  expect(createLineEditor()('reboot\r')).toContain('reboot: command not found (try help)');
});
