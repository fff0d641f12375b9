import { LONG_TIMEOUT_MS } from '@media-control/services/http/http-client';
import { TASK_TIMEOUT_MS } from '@media-control/services/http/poll-task';
import { MAX_RESPONSE_BYTES } from '@media-control/services/http/response-body';

import { CLIENTS } from './clients';
import {
  describeExchange,
  hasAcceptedEmptyBody,
  hasExpectedOutcome,
  isWrite,
  listStatusOnlyPatterns,
} from './expected-outcomes';
import { type CallReport, runAllTrials, type Trial } from './run-trials';

/** These wait for a task on the server, or for its drives to spin up. */
const TASK_CALL_PATTERN = /(Container|VirtualMachine|importFiles|measureSleepingDrives)$/;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
jest.setTimeout(120_000);

/** The longest timeout that applies to the call, plus 90 seconds for its healthy exchanges and a last poll. */
function getMaxDurationMs({ callName }: Trial): number {
  return (TASK_CALL_PATTERN.test(callName) ? TASK_TIMEOUT_MS : LONG_TIMEOUT_MS) + 90_000;
}

function exceedsMaxDuration(trial: Trial): boolean {
  return trial.outcome !== 'aborted' && trial.durationMs > getMaxDurationMs(trial);
}

function isSuccessfulWrite(trial: Trial, faultName: string): boolean {
  return isWrite(trial) && trial.fault.name === faultName && trial.outcome === 'success';
}

describe.each(CLIENTS)('$name', (client) => {
  let reports: CallReport[];

  function describeTrials(predicate: (trial: Trial) => boolean): string[] {
    return reports
      .flatMap(({ trials }) => trials.filter(predicate))
      .map((trial) => `${trial.fault.name} in ${describeExchange(trial)}: ${trial.outcome}`);
  }

  beforeAll(async () => {
    reports = await runAllTrials(client);
  });

  test('every example that reaches the server succeeds without a fault', () => {
    const failedCalls = reports
      .filter(({ trials }) => trials.length > 0)
      .filter(({ healthyResult }) => !['success', 'aborted'].includes(healthyResult.outcome))
      .map(({ callName, healthyResult }) => ({ callName, ...healthyResult }));

    expect(failedCalls).toEqual([]);
  });

  test("every fault gives a ServiceError of the fault's kind", () => {
    expect(describeTrials((trial) => !hasExpectedOutcome(client.type, trial))).toEqual([]);
  });

  test('every status-only write succeeds on an empty body', () => {
    const unmatchedPatterns = listStatusOnlyPatterns(client.type).filter(
      (pattern) => describeTrials((trial) => hasAcceptedEmptyBody(trial, pattern)).length === 0,
    );

    expect(unmatchedPatterns).toEqual([]);
  });

  test.each(['HTML page', 'status 500'])('no write succeeds on the fault "%s"', (faultName) => {
    expect(describeTrials((trial) => isSuccessfulWrite(trial, faultName))).toEqual([]);
  });

  test('every call ends in bounded time', () => {
    expect(describeTrials(exceedsMaxDuration)).toEqual([]);
  });

  test('no call reads on after a body has exceeded the size limit', () => {
    expect(describeTrials(({ maxBodySizeBytes }) => maxBodySizeBytes > 2 * MAX_RESPONSE_BYTES)).toEqual([]);
  });

  test('no call leaves a request or a socket open', () => {
    expect(describeTrials(({ openConnectionCount }) => openConnectionCount > 0)).toEqual([]);
  });

  test('no call leaves a timer', () => {
    expect(describeTrials(({ timerCount }) => timerCount > 0)).toEqual([]);
  });
});
