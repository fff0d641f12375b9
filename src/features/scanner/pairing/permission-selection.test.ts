import { togglePermission } from './permission-selection';

test('removes the permissions that depend on a removed one', () => {
  expect(togglePermission(['discovery', 'view', 'logs', 'control'], 'view')).toEqual(['discovery']);
});

test('adds the prerequisite of an added permission', () => {
  expect(togglePermission(['view'], 'apiKeys')).toEqual(['discovery', 'apiKeys', 'view']);
});
