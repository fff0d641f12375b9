import { nativeNotifications } from './native-notifications';

const mockGetPermissions = jest.fn<object, []>();

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => mockGetPermissions(),
}));

test.each([
  { granted: true, status: 'granted', canAskAgain: true, expected: 'granted' },
  { granted: false, status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { granted: false, status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { granted: false, status: 'denied', canAskAgain: false, expected: 'denied' },
])('maps status $status with canAskAgain $canAskAgain to $expected', async ({ expected, ...response }) => {
  mockGetPermissions.mockReturnValue(response);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});
