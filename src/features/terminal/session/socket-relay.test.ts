import { noop } from 'es-toolkit/function/noop';

import { createSocketRelay } from './socket-relay';

test('delivers data that precedes the connection event after socketOpened', async () => {
  const postToPage = jest.fn();

  await createSocketRelay(postToPage).open({
    kind: 'ssh',
    async openConnection({ onData }) {
      onData('U1NILQ==');
      return { write: noop, pause: noop, resume: noop, close: noop };
    },
  });

  expect(postToPage.mock.calls).toEqual([
    [{ type: 'socketOpened', protocol: 'ssh' }],
    [{ type: 'socketData', base64: 'U1NILQ==' }],
  ]);
});
