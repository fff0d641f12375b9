import { createHttpClient } from '@media-control/services/http/http-client';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import { createMemorySessionStore } from '@media-control/services/http/session';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { ClientCall, ClientContext } from './client-call';
import type { Client } from './clients';
import { createFaultInjector, type FaultInjector, type Protocol } from './fault-injector';
import { FAULTS } from './faults';
import { createFaultyHttpTransport } from './faulty-http-transport';
import { createFaultySocketTransport, createFaultyTcpTransport } from './faulty-socket-transports';
import { createHealthyTransport, type HealthyServer } from './healthy-servers';
import { createResponseCache } from './response-cache';
import { type CallResult, runCall } from './run-call';

/** Long enough for a stream that polls to send its second request. */
const HEALTHY_STREAM_DURATION_MS = 3_000;
const MAX_CALL_DURATION_MS = minutesToMilliseconds(60);

/** One call to a server that develops `fault` at one of the call's exchanges and never recovers. */
export interface Trial extends CallResult {
  callName: string;
  fault: (typeof FAULTS)[number];
  exchange: { index: number; protocol: Protocol; label: string };
  maxBodySizeBytes: number;
  openConnectionCount: number;
  timerCount: number;
}

export interface CallReport {
  callName: string;
  healthyResult: CallResult;
  trials: Trial[];
}

function createClientContext(
  server: HealthyServer,
  healthyTransport: HttpTransport = createHealthyTransport(server),
  injector = createFaultInjector(),
): ClientContext {
  const transport = createFaultyHttpTransport(healthyTransport, injector);
  return {
    transport,
    serviceId: 'service-1',
    http: createHttpClient({
      baseUrl: 'https://service.test',
      transport,
      socketTransport: server.socketTransport && createFaultySocketTransport(server.socketTransport, injector),
      tcpTransport: createFaultyTcpTransport(injector),
    }),
    createPublicHttpClient: (baseUrl) => createHttpClient({ baseUrl, transport }),
    credentials: server.credentials,
    sessionStore: createMemorySessionStore(),
    device: { id: 'device-1', name: 'Phone', appVersion: '1.2.3' },
  };
}

async function runTrials(server: HealthyServer, call: ClientCall): Promise<CallReport> {
  const performCall = await call.prepareCall(createClientContext(server));
  const createCachedTransport = createResponseCache(createHealthyTransport(server));

  function runWithInjector(injector: FaultInjector, timeoutMs: number): Promise<CallResult> {
    const context = createClientContext(server, createCachedTransport(), injector);
    return runCall((signal) => performCall(context, signal), injector, timeoutMs);
  }

  const healthyInjector = createFaultInjector();
  const isStream = call.name.includes('.stream');
  const healthyResult = await runWithInjector(
    healthyInjector,
    isStream ? HEALTHY_STREAM_DURATION_MS : MAX_CALL_DURATION_MS,
  );

  const trials: Trial[] = [];
  for (const [index, exchange] of healthyInjector.exchanges.entries()) {
    for (const fault of FAULTS) {
      jest.clearAllTimers();
      const injector = createFaultInjector(fault, index);
      trials.push({
        callName: call.name,
        fault,
        exchange: { index, ...exchange },
        ...(await runWithInjector(injector, MAX_CALL_DURATION_MS)),
        maxBodySizeBytes: injector.maxBodySizeBytes,
        openConnectionCount: injector.openConnections.size,
        timerCount: jest.getTimerCount(),
      });
    }
  }
  return { callName: call.name, healthyResult, trials };
}

/**
 * Runs each call of the client against its healthy fake, and then once for each fault at each of the call's exchanges.
 * Every run starts without a session, so the exchanges include the sign-in. Requires fake timers.
 */
export async function runAllTrials({ createServer, listCalls }: Client): Promise<CallReport[]> {
  const calls = await listCalls(createClientContext(await createServer()));
  const reports: CallReport[] = [];
  for (const call of calls) {
    reports.push(await runTrials(await createServer(), call));
  }
  return reports;
}
