import { createLogLine } from '@test/factories/containers';

import { selectNewLines } from './poll-logs';

test('selects the lines after the last known one', () => {
  const lines = [createLogLine('first', 1), createLogLine('second', 2), createLogLine('third', 3)];

  expect(selectNewLines(lines.slice(0, 2), lines)).toMatchObject([{ text: 'third' }]);
});

test('selects a new line that has the time of the last known one', () => {
  const lines = [createLogLine('first', 5), createLogLine('second', 5)];

  expect(selectNewLines(lines.slice(0, 1), lines)).toMatchObject([{ text: 'second' }]);
});
