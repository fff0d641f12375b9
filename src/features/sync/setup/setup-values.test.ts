import { createBackend, getInitialValues } from './setup-values';

const EMPTY_VALUES = getInitialValues({ companions: [] });

test('moves credentials in the address to their own fields', () => {
  expect(createBackend({ ...EMPTY_VALUES, address: ' https://alex:secret@nas.example.com/dav/ ' })).toEqual({
    type: 'webdav',
    address: { url: 'https://nas.example.com/dav' },
    username: 'alex',
    password: 'secret',
  });
});

test.each([
  { address: 'https://nas.local/other', expected: 'ab12' },
  { address: 'https://other.local/dav', expected: undefined },
])('a pin for https://nas.local gives $address the fingerprint $expected', ({ address, expected }) => {
  const pin = { url: 'https://nas.local/dav', fingerprint: 'ab12' };

  expect(createBackend({ ...EMPTY_VALUES, address, pin })).toMatchObject({ address: { fingerprint: expected } });
});
