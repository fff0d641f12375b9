import { addPrerequisites, permissionListSchema } from './permissions';

test('adds the prerequisite of each permission once', () => {
  expect(addPrerequisites(['updates', 'control', 'apiKeys'])).toEqual([
    'discovery',
    'apiKeys',
    'view',
    'control',
    'updates',
  ]);
});

test('drops a permission that this version does not know', () => {
  expect(permissionListSchema.parse(['view', 'unknownPermission'])).toEqual(['view']);
});
