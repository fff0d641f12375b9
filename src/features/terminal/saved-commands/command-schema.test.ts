import { createCommandSchema } from './command-schema';

function findError(command: string) {
  return createCommandSchema((id) => id).safeParse({ name: 'Test', command }).error?.issues[0]?.message;
}

test.each(['echo "it\'s" | wc -c', 'cd /srv\nls 映画'])('accepts %j', (command) => {
  expect(findError(command)).toBeUndefined();
});

test.each(['ls\rreboot', 'ls \x1b[A', 'ls \u202etxt', 'ls\t-l'])('rejects the invisible character in %j', (command) => {
  expect(findError(command)).toBe('savedCommands.invisibleCharacter');
});

test('rejects a blank command', () => {
  expect(findError(' \n')).toBe('serviceValidation.required');
});
