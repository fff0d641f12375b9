import type { LogLine } from '@media-control/services/model/container-host';
import { range } from 'es-toolkit/math/range';

import { createLogLine } from '@test/factories/containers';

import { createLogBuffer, MAX_LINE_LENGTH } from './log-buffer';

/** Returns the published texts after one stream for each list of lines. */
function bufferStreams(...streams: LogLine[][]): string[] | undefined {
  const { store, beginStream, appendLines } = createLogBuffer();
  streams.forEach((lines) => {
    beginStream();
    appendLines(lines);
    jest.runAllTimers();
  });
  return store.getState().lines?.map(({ text }) => text);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the last 5,000 lines', () => {
  const lines = range(6_000).map((index) => createLogLine(String(index), index));

  expect(bufferStreams(lines)).toEqual(range(1_000, 6_000).map(String));
});

test('publishes a burst of appends once', () => {
  const { store, appendLines } = createLogBuffer();
  const listener = jest.fn();
  store.subscribe(listener);

  appendLines([createLogLine('first')]);
  appendLines([createLogLine('second')]);
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('publishes an empty log once its stream has opened', () => {
  expect(bufferStreams([])).toEqual([]);
});

test('skips the lines that a reopened stream repeats', () => {
  const lines = [createLogLine('a', 1), createLogLine('b', 2), createLogLine('c', 2), createLogLine('d', 3)];

  expect(bufferStreams(lines.slice(0, 2), lines)).toEqual(['a', 'b', 'c', 'd']);
});

test('replaces lines without timestamps when the stream reopens', () => {
  expect(bufferStreams([createLogLine('a')], [createLogLine('a'), createLogLine('b')])).toEqual(['a', 'b']);
});

test('truncates a very long line', () => {
  expect(bufferStreams([createLogLine('x'.repeat(100_000))])).toEqual([`${'x'.repeat(MAX_LINE_LENGTH)}…`]);
});
