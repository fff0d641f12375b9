import { chunk } from 'es-toolkit/array/chunk';
import * as fc from 'fast-check';

import { createLineSplitter, MAX_LINE_LENGTH } from './line-splitter';

const encoder = new TextEncoder();

test('returns the exact lines wherever the chunks end', async () => {
  const lineLists = fc.array(fc.string({ unit: 'grapheme', minLength: 1 }));

  await fc.assert(
    fc.property(
      lineLists,
      fc.constantFrom('\n', '\r\n'),
      fc.integer({ min: 1, max: 9 }),
      (lines, lineEnd, chunkSize) => {
        const splitter = createLineSplitter();
        const chunks = chunk([...encoder.encode(lines.join(lineEnd))], chunkSize);

        const splitLines = chunks.flatMap((bytes) => splitter.pushChunk(Uint8Array.from(bytes)));

        expect([...splitLines, ...splitter.flushLines()]).toEqual(lines);
      },
    ),
  );
});

test('refuses a line over the limit before it ends', () => {
  expect(() => createLineSplitter().pushChunk(encoder.encode('a'.repeat(MAX_LINE_LENGTH + 1)))).toThrow('longer than');
});
