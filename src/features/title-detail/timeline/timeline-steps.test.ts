import { createHistoryEvent, createMediaRequest, createTitleRecords } from '@test/factories/title-records';

import { createTimelineSteps } from './timeline-steps';

const request = createMediaRequest();

test.each([
  ['awaitingApproval', ['current', 'upcoming', 'upcoming', 'upcoming', 'upcoming']],
  ['searching', ['completed', 'current', 'upcoming', 'upcoming', 'upcoming']],
  ['stalled', ['completed', 'completed', 'current', 'upcoming', 'upcoming']],
  ['importBlocked', ['completed', 'completed', 'completed', 'current', 'upcoming']],
  ['scanning', ['completed', 'completed', 'completed', 'completed', 'current']],
  ['ready', ['completed', 'completed', 'completed', 'completed', 'completed']],
  ['declined', ['current']],
] as const)('status %s gives the step states %j', (status, expectedStates) => {
  const steps = createTimelineSteps({ status, request }, createTitleRecords());

  expect(steps.map(({ state }) => state)).toEqual(expectedStates);
});

test.each([
  ['a library manager', { managers: [] }, ['request', 'library']],
  ['a media server', { mediaServers: [] }, ['request', 'release', 'download', 'import']],
])('omits the steps of %s that is not connected', (_serviceKind, records, expectedStages) => {
  const steps = createTimelineSteps({ status: 'approved', request }, createTitleRecords(records));

  expect(steps.map(({ stage }) => stage)).toEqual(expectedStages);
});

test('starts at the release for a title that nobody requested', () => {
  expect(createTimelineSteps({ status: 'searching' }, createTitleRecords())[0]?.stage).toBe('release');
});

test('the release step has the manager, the resolution and the time of the grab', () => {
  const grabEvent = createHistoryEvent({ quality: 'Bluray-1080p', occurredAtMs: 5_000 });

  const [step] = createTimelineSteps({ status: 'queued', grabEvent }, createTitleRecords());

  expect(step).toMatchObject({ serviceName: 'radarr', quality: '1080p', occurredAtMs: 5_000 });
});
