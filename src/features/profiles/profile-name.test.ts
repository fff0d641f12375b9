import { createProfileSchema } from './profile-name';

const EXISTING_PROFILE = { id: 'cabin', name: 'Cabin', isSample: false, createdAtMs: 0 };

test.each([
  ['  ', 'profiles.name.required'],
  [' cabin ', 'profiles.name.duplicate'],
])('refuses the name "%s" with %s', (name, expectedMessageId) => {
  const { error } = createProfileSchema([EXISTING_PROFILE], (id) => id).safeParse({ name });

  expect(error?.issues).toMatchObject([{ message: expectedMessageId }]);
});
