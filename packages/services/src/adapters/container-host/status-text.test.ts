import { parseStatusText } from './status-text';

test.each([
  ['Up 6 days (healthy)', { stateDurationSec: 518_400, health: 'healthy' }],
  ['Up About an hour (unhealthy)', { stateDurationSec: 3_600, health: 'unhealthy' }],
  ['Up Less than a second (health: starting)', { stateDurationSec: 1, health: 'starting' }],
  ['Up 2 weeks (Paused)', { stateDurationSec: 1_209_600 }],
  ['Exited (137) 12 minutes ago', { stateDurationSec: 720, exitCode: 137 }],
  ['Restarting (1) About a minute ago', { stateDurationSec: 60, exitCode: 1 }],
  ['Created', {}],
])('parses "%s"', (statusText, expectedFields) => {
  expect(parseStatusText(statusText)).toEqual(expectedFields);
});
