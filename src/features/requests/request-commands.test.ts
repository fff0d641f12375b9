import { createRequestPermissions } from '@test/factories/requests';
import { createMediaRequest } from '@test/factories/title-records';

import { applyCommand, listAllowedCommands } from './request-commands';

test.each([
  ['pending', ['approve', 'decline', 'cancel']],
  ['approved', ['cancel']],
  ['failed', ['cancel']],
] as const)('on a %s request a manager may run %j', (status, expected) => {
  const permissions = createRequestPermissions({ canManageRequests: true });

  expect(listAllowedCommands(createMediaRequest({ status }), permissions)).toEqual(expected);
});

test.each([
  ['their own pending request', { status: 'pending', requestedByUserId: '2' }, ['cancel']],
  ['their own approved request', { status: 'approved', requestedByUserId: '2' }, []],
  ['another user’s pending request', { status: 'pending', requestedByUserId: '3' }, []],
] as const)('lists a regular user’s commands on %s', (_, request, expected) => {
  const permissions = createRequestPermissions({ userId: '2', canManageRequests: false });

  expect(listAllowedCommands(createMediaRequest(request), permissions)).toEqual(expected);
});

test.each([
  ['approve', ['approved', 'pending']],
  ['decline', ['declined', 'pending']],
  ['cancel', ['pending']],
] as const)('applies %s only to the given request', (command, expectedStatuses) => {
  const requests = [
    createMediaRequest({ id: '1', status: 'pending' }),
    createMediaRequest({ id: '2', status: 'pending' }),
  ];

  expect(applyCommand(requests, '1', command).map(({ status }) => status)).toEqual(expectedStatuses);
});
