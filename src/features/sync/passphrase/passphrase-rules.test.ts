import { estimateStrength } from './passphrase-rules';

test.each([
  { passphrase: 'seven77', expected: 'tooShort' },
  { passphrase: '🎬🍿🎞📺', expected: 'tooShort' },
  { passphrase: 'password', expected: 'weak' },
  { passphrase: 'aaaaaaaaaaaaaaaaaaaaaaaaaaaa', expected: 'weak' },
  { passphrase: '12345678901234567890', expected: 'weak' },
  { passphrase: 'orbit maple 42', expected: 'fair' },
  { passphrase: 'orbit maple lantern quiz', expected: 'strong' },
])('rates "$passphrase" as $expected', ({ passphrase, expected }) => {
  expect(estimateStrength(passphrase)).toBe(expected);
});
