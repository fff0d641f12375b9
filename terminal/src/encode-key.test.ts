import { encodeKey } from './encode-key';
import { NO_MODIFIERS } from './protocol';

test.each([
  ['Escape', {}, '\x1b'],
  ['Tab', {}, '\t'],
  ['|', {}, '|'],
  ['ArrowUp', {}, '\x1b[A'],
  ['c', { ctrl: true }, '\x03'],
  ['C', { ctrl: true }, '\x03'],
  [' ', { ctrl: true }, '\x00'],
  ['/', { ctrl: true }, '\x1f'],
  ['é', { ctrl: true }, 'é'],
  ['b', { alt: true }, '\x1bb'],
  ['h', { ctrl: true, alt: true }, '\x1b\x08'],
  ['ArrowLeft', { ctrl: true }, '\x1b[1;5D'],
  ['ArrowRight', { alt: true }, '\x1b[1;3C'],
])('encodes %j with modifiers %j as %j', (key, modifiers, expected) => {
  expect(encodeKey(key, { ...NO_MODIFIERS, ...modifiers }, false)).toBe(expected);
});

test('encodes an arrow with SS3 in application cursor mode', () => {
  expect(encodeKey('ArrowDown', NO_MODIFIERS, true)).toBe('\x1bOB');
});
