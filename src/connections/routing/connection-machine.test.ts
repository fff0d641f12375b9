import { ServiceError, type ServiceErrorKind } from '@media-control/services/http/service-error';
import * as fc from 'fast-check';

import type { Route } from '@/database/schema/services';

import { applyConnectionEvent, type ConnectionEvent, type Transition } from './connection-machine';
import { createConnectionState, ROUTES } from './connection-state';
import { summariseConnection } from './connection-summary';

const CHECK_REQUESTED: ConnectionEvent = { type: 'checkRequested' };
const NETWORK_CHANGED: ConnectionEvent = { type: 'networkChanged' };
const LOCAL_UNCONFIRMED: ConnectionEvent = { type: 'probeUnconfirmed', route: 'local', networkEpoch: 0 };
const LOCAL_REFUSED: ConnectionEvent = { type: 'credentialRefused', route: 'local' };

function createProbeSuccess(route: Route): ConnectionEvent {
  return { type: 'probeSucceeded', route, networkEpoch: 0, latencyMs: 5 };
}

function createVerification(route: Route): ConnectionEvent {
  return { type: 'verificationSucceeded', route, networkEpoch: 0, nowMs: 1_000 };
}

function createFailure(route: Route, kind: ServiceErrorKind = 'timeout'): ConnectionEvent {
  return { type: 'checkFailed', route, networkEpoch: 0, error: new ServiceError(kind, 'Failed') };
}

/** Starts a check of a service that has both addresses, applies `events` and returns the last transition. */
function applyEvents(...events: ConnectionEvent[]) {
  const addresses = { local: { url: 'http://nas' }, remote: { url: 'https://example.com' } };
  const initialState = createConnectionState({ addresses, refusalsByRoute: {}, lastOkAtMs: null });
  const { state, effects } = [CHECK_REQUESTED, ...events].reduce<Transition>(
    (transition, event) => applyConnectionEvent(transition.state, event),
    { state: initialState, effects: [] },
  );
  return { ...summariseConnection(state), effects: effects.map(({ type, route }) => `${type} ${route}`) };
}

test('probes both addresses together', () => {
  expect(applyEvents().effects).toEqual(['probe local', 'probe remote']);
});

test('starts no second probe while one is running', () => {
  expect(applyEvents(CHECK_REQUESTED).effects).toEqual([]);
});

test('uses the remote address while the local probe is still running', () => {
  expect(applyEvents(createProbeSuccess('remote')).activeRoute).toBe('remote');
});

test('prefers the local address even when it answers last', () => {
  expect(applyEvents(createProbeSuccess('remote'), createProbeSuccess('local')).activeRoute).toBe('local');
});

test('sends no credential to the remote address while the local one is in use', () => {
  expect(applyEvents(createProbeSuccess('local'), createProbeSuccess('remote')).effects).toEqual([]);
});

test('the authenticated call sets the status', () => {
  expect(applyEvents(createProbeSuccess('local'), createVerification('local'))).toMatchObject({
    status: 'ok',
    lastOkAtMs: 1_000,
  });
});

test('is unreachable when neither address answers', () => {
  expect(applyEvents(createFailure('local'), createFailure('remote'))).toMatchObject({
    status: 'unreachable',
    activeRoute: 'none',
  });
});

test('reports a certificate error in preference to a timeout', () => {
  expect(applyEvents(createFailure('local'), createFailure('remote', 'certificate')).error?.kind).toBe('certificate');
});

test('drops the local route as soon as the network changes', () => {
  expect(applyEvents(createProbeSuccess('local'), NETWORK_CHANGED).activeRoute).toBe('none');
});

test('ignores a probe that answers after the network changed again', () => {
  expect(applyEvents(NETWORK_CHANGED, CHECK_REQUESTED, createProbeSuccess('local')).activeRoute).toBe('none');
});

test('tries the remote address when the local one refuses the credential', () => {
  expect(applyEvents(createProbeSuccess('local'), createProbeSuccess('remote'), LOCAL_REFUSED)).toMatchObject({
    activeRoute: 'remote',
    effects: ['verify remote'],
  });
});

test('keeps the remote route until a failed local address is verified again', () => {
  const result = applyEvents(
    createFailure('local'),
    createProbeSuccess('remote'),
    CHECK_REQUESTED,
    createProbeSuccess('local'),
  );

  expect(result).toMatchObject({ activeRoute: 'remote', effects: ['verify local'] });
});

test('uses the remote address while the network is unconfirmed', () => {
  expect(applyEvents(LOCAL_UNCONFIRMED, createProbeSuccess('remote'))).toMatchObject({
    activeRoute: 'remote',
    needsNetworkConfirmation: true,
  });
});

test('does not probe an unconfirmed address every minute', () => {
  expect(applyEvents(LOCAL_UNCONFIRMED, createFailure('remote'), CHECK_REQUESTED).effects).toEqual(['probe remote']);
});

test('no sequence of events contacts an address that refused the credential', async () => {
  const results = ROUTES.flatMap((route) => [
    createProbeSuccess(route),
    createVerification(route),
    createFailure(route),
  ]);
  const eventLists = fc.array(fc.constantFrom(CHECK_REQUESTED, NETWORK_CHANGED, ...results));

  await fc.assert(
    fc.property(eventLists, (events) => {
      const { effects, activeRoute } = applyEvents(LOCAL_REFUSED, ...events);

      expect([...effects, activeRoute].join()).not.toContain('local');
    }),
  );
});
