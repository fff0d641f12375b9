import { createLogLine } from '@test/factories/containers';

import { formatLogFile, getPlainText, parseLogSpans, searchLines } from './log-text';

test('maps ANSI styles to theme colours', () => {
  expect(parseLogSpans('\u001B[1;31mERR\u001B[0m failed \u001B[92mretrying')).toMatchObject([
    { text: 'ERR', color: 'danger', isBold: true },
    { text: ' failed ', color: 'text', isBold: false },
    { text: 'retrying', color: 'success' },
  ]);
});

test.each([
  ['a 24-bit colour', '\u001B[38;2;31;1;1mdone\u001B[m'],
  ['cursor commands', '\u001B[?25l\u001B[2Kdone\u001B[1A'],
  ['a link', '\u001B]8;;https://example.test\u001B\\done\u001B]8;;\u0007'],
  ['a character set selection', 'done\u001B(B'],
  ['a redrawn progress bar', '10%\r90%\rdone\r'],
])('shows only the text of a line with %s', (_description, text) => {
  expect(parseLogSpans(text)).toMatchObject([{ text: 'done', color: 'text' }]);
  expect(getPlainText(text)).toBe('done');
});

test('marks a match that spans a change of style', () => {
  const spans = parseLogSpans('\u001B[31mERROR\u001B[0m (disk) full', 'or (d');

  expect(spans.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(['OR', ' (d']);
});

test('searches the text and not its escape sequences', () => {
  const lines = [createLogLine('\u001B[32mready'), createLogLine('Freed 32MB')];

  expect(searchLines(lines, '32m')).toMatchObject([{ text: 'Freed 32MB' }]);
});

test('writes a file with timestamps and without escape sequences', () => {
  const line = createLogLine('\u001B[32mready\u001B[0m', Date.parse('2027-01-09T10:00Z'));

  expect(formatLogFile([line])).toBe('2027-01-09T10:00:00.000Z ready\n');
});
