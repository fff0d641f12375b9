import { normaliseCredentials } from './credentials';

test('removes the line end of a pasted key', () => {
  expect(normaliseCredentials({ apiKey: ' abc123\r\n' })).toEqual({ apiKey: 'abc123' });
});

test('never trims a password', () => {
  expect(normaliseCredentials({ username: 'sam ', password: ' pass ' })).toEqual({
    username: 'sam',
    password: ' pass ',
  });
});
