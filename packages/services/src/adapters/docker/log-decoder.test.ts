import { sortBy } from 'es-toolkit/array/sortBy';
import * as fc from 'fast-check';

import { encodeFrame } from '@dev/fake-services/docker/log-stream';

import type { LogLine } from '../../model/container-host';
import { MAX_LINE_LENGTH } from '../../parsing/line-splitter';
import { createLogDecoder } from './log-decoder';

const textsArbitrary = fc.array(fc.string({ unit: 'grapheme' }));
const sizesArbitrary = fc.array(fc.nat({ max: 12 }), { maxLength: 80, size: 'max' });

/** Cuts `bytes` into parts of the given sizes and a remainder. */
function splitBytes(bytes: Uint8Array, [size, ...otherSizes]: number[]): Uint8Array[] {
  return size === undefined ? [bytes] : [bytes.subarray(0, size), ...splitBytes(bytes.subarray(size), otherSizes)];
}

function encodeLines(texts: string[], terminator = '\n'): Uint8Array {
  return Buffer.from(texts.map((text) => text + terminator).join(''));
}

function decodeChunks(chunks: Uint8Array[], hasTty = false): LogLine[] {
  const decoder = createLogDecoder({ hasTty });
  return [...chunks.flatMap((chunk) => decoder.pushChunk(chunk)), ...decoder.flushLines()];
}

test('returns the exact text wherever frames and chunks end', async () => {
  await fc.assert(
    fc.property(textsArbitrary, sizesArbitrary, sizesArbitrary, (texts, frameSizes, chunkSizes) => {
      const frames = splitBytes(encodeLines(texts), frameSizes).map((payload) => encodeFrame('stdout', payload));

      const lines = decodeChunks(splitBytes(Buffer.concat(frames), chunkSizes));

      expect(lines.map(({ text }) => text)).toEqual(texts);
    }),
  );
});

test('keeps interleaved stdout and stderr frames apart', async () => {
  await fc.assert(
    fc.property(textsArbitrary, textsArbitrary, sizesArbitrary, (outputTexts, errorTexts, frameSizes) => {
      const createFrames = (source: LogLine['source'], texts: string[]) =>
        splitBytes(encodeLines(texts), frameSizes).map((payload, index) => ({
          index,
          bytes: encodeFrame(source, payload),
        }));
      const frames = sortBy([...createFrames('stdout', outputTexts), ...createFrames('stderr', errorTexts)], ['index']);

      const lines = decodeChunks(frames.map(({ bytes }) => bytes));

      expect(lines.filter(({ source }) => source === 'stdout').map(({ text }) => text)).toEqual(outputTexts);
      expect(lines.filter(({ source }) => source === 'stderr').map(({ text }) => text)).toEqual(errorTexts);
    }),
  );
});

test('returns the exact text of a TTY wherever chunks end', async () => {
  await fc.assert(
    fc.property(textsArbitrary, sizesArbitrary, (texts, chunkSizes) => {
      const lines = decodeChunks(splitBytes(encodeLines(texts, '\r\n'), chunkSizes), true);

      expect(lines.map(({ text }) => text)).toEqual(texts);
    }),
  );
});

test('returns an unterminated last line', () => {
  expect(decodeChunks([encodeFrame('stderr', Buffer.from('Killed'))])).toEqual([{ text: 'Killed', source: 'stderr' }]);
});

test.each(['2027-01-09T10:00:00.123456789Z', '2027-01-09T11:00:00.123+01:00'])(
  'separates the timestamp %s',
  (timestamp) => {
    expect(decodeChunks([encodeLines([`${timestamp}   indented`])], true)).toMatchObject([
      { text: '  indented', loggedAtMs: Date.parse('2027-01-09T10:00:00.123Z') },
    ]);
  },
);

test('rejects a line that exceeds the length limit', () => {
  const frame = encodeFrame('stdout', Buffer.alloc(MAX_LINE_LENGTH + 1, 'x'));

  expect(() => decodeChunks([frame])).toThrow(/longer than/);
});
