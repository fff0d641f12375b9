import * as fc from 'fast-check';

import { createEventDecoder, logEventSchema } from './events';

const EVENT = { type: 'lines', lines: [{ text: 'Größe: 3 €', source: 'stdout' }] };

function encodeEvent(event: object): Uint8Array {
  return new TextEncoder().encode(`: heartbeat\n\ndata: ${JSON.stringify(event)}\n\n`);
}

test('decodes an event that is split at any byte', async () => {
  const bytes = encodeEvent(EVENT);

  await fc.assert(
    fc.property(fc.nat(bytes.length), (index) => {
      const onEvent = jest.fn();
      const decodeChunk = createEventDecoder(logEventSchema, onEvent);

      decodeChunk(bytes.slice(0, index));
      decodeChunk(bytes.slice(index));

      expect(onEvent.mock.calls).toEqual([[EVENT]]);
    }),
  );
});

test('skips an event of an unknown type', () => {
  const onEvent = jest.fn();

  createEventDecoder(logEventSchema, onEvent)(encodeEvent({ type: 'unknownType' }));

  expect(onEvent).not.toHaveBeenCalled();
});
