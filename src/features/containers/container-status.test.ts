import type { Container } from '@media-control/services/model/container-host';

import { createTestI18n } from '@test/create-test-i18n';
import { createContainer } from '@test/factories/containers';

import { describeStatus, getLifecycleActions } from './container-status';

const i18n = createTestI18n();

test.each<[Partial<Container>, string]>([
  [{ health: 'healthy', stateDurationSec: 518_400 }, 'Healthy · up 6\u00A0days'],
  [{ stateDurationSec: 7_200 }, 'Up 2\u00A0hours'],
  [{ stateDurationSec: 5 }, 'Up a few seconds'],
  [{}, 'Running'],
  [{ state: 'restarting', exitCode: 1, stateDurationSec: 5 }, 'Restarting · exit code 1'],
  [{ state: 'stopped', exitCode: 137, stateDurationSec: 720 }, 'Stopped 12\u00A0minutes ago'],
  [
    { state: 'stopped', exitCode: 137, isOutOfMemory: true, stateDurationSec: 720 },
    'Exited 12\u00A0minutes ago · out of memory',
  ],
  [{ state: 'stopped', exitCode: 2, stateDurationSec: 720 }, 'Exited 12\u00A0minutes ago · exit code 2'],
])('describes %j as "%s"', (fields, expectedText) => {
  expect(describeStatus(createContainer(fields), i18n)).toBe(expectedText);
});

test.each<[Partial<Container>, string[]]>([
  [{ state: 'running' }, ['restart', 'stop']],
  [{ state: 'stopped' }, ['start']],
  [{ state: 'running', allowedActions: ['restart'] }, ['restart']],
])('offers a container with %j the actions %j', (fields, expectedActions) => {
  expect(getLifecycleActions(createContainer(fields))).toEqual(expectedActions);
});
