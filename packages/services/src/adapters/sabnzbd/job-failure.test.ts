import * as fc from 'fast-check';

import { parseJobFailure } from './job-failure';

test('recognises missing articles by the help link, after a text in any language', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const message = `${text} - https://sabnzbd.org/not-complete`;

      expect(parseJobFailure(message)).toEqual({ cause: 'missingArticles', message });
    }),
  );
});
