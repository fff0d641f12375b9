import { listChangedTopics } from './engine-events';

test.each([
  ['container', 'health_status: unhealthy', ['inventory']],
  ['container', 'destroy', ['inventory', 'volumes', 'updates']],
  ['container', 'exec_start: /bin/sh -c healthcheck', []],
  ['volume', 'create', ['volumes']],
  ['volume', 'mount', []],
])('the %s event "%s" changes %j', (Type, Action, expectedTopics) => {
  expect(listChangedTopics({ Type, Action })).toEqual(expectedTopics);
});
