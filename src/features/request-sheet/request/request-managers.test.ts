import {
  createCatalogTitle,
  createRequestPermissions,
  createRequestTarget,
  createRoutingRule,
} from '@test/factories/requests';
import { createMediaRequest } from '@test/factories/title-records';

import { type ManagerState, selectInitialManager } from './request-managers';
import type { RequestContext } from './request-plan';

function createManager(serviceId: string, overrides: Partial<RequestContext> = {}): ManagerState {
  const context: RequestContext = {
    serviceId,
    title: createCatalogTitle(),
    permissions: createRequestPermissions(),
    targets: [createRequestTarget({ serverId: 0 })],
    rules: [],
    is4k: false,
    ...overrides,
  };
  return { serviceId, title: context.title, context };
}

function selectManager(managers: ManagerState[], rules: RequestContext['rules']) {
  return selectInitialManager(managers, { rules, is4k: false });
}

const FIRST_MANAGER = createManager('first');
const SECOND_MANAGER = createManager('second');
const SECOND_MANAGER_RULE = createRoutingRule({ serviceId: 'second' });

test('the first matching rule wins, whichever manager it names', () => {
  const rules = [SECOND_MANAGER_RULE, createRoutingRule({ serviceId: 'first' })];

  expect(selectManager([FIRST_MANAGER, SECOND_MANAGER], rules)).toBe(SECOND_MANAGER);
});

test.each([
  ['does not match', { mediaType: 'tv' }],
  ['names a server that is gone', { serverId: 9 }],
  ['names a manager that was removed', { serviceId: 'removed' }],
] as const)('uses the first manager when the rule %s', (_, overrides) => {
  const rules = [{ ...SECOND_MANAGER_RULE, ...overrides }];

  expect(selectManager([FIRST_MANAGER, SECOND_MANAGER], rules)).toBe(FIRST_MANAGER);
});

test.each([
  ['has not answered', { serviceId: 'second' }],
  ['already has the request', createManager('second', { title: createCatalogTitle({ availability: 'pending' }) })],
])('keeps the manager of the rule when it %s', (_, manager) => {
  expect(selectManager([FIRST_MANAGER, manager], [SECOND_MANAGER_RULE])).toBe(manager);
});

test('skips a manager on which the user may not request', () => {
  const permissions = createRequestPermissions({ canRequest: { movie: false, tv: true } });

  expect(selectManager([createManager('first', { permissions }), SECOND_MANAGER], [])).toBe(SECOND_MANAGER);
});

test.each([
  [{ status: 'approved' }, 'second'],
  [{ status: 'declined' }, 'first'],
  [{ is4k: true }, 'first'],
] as const)('when the second manager has the request %j, the sheet starts on the %s', (overrides, serviceId) => {
  const title = createCatalogTitle({ requests: [createMediaRequest(overrides)] });

  expect(selectManager([FIRST_MANAGER, createManager('second', { title })], [])).toMatchObject({ serviceId });
});
