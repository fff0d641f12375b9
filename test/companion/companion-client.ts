import { errorBodySchema } from '@media-control/companion-protocol/errors';
import { createEventDecoder } from '@media-control/companion-protocol/events';
import { type Device, pairingResultSchema } from '@media-control/companion-protocol/pairing';
import { API_PATHS, getContainerEndpointPath, getUpdateJobPath } from '@media-control/companion-protocol/paths';
import { PERMISSIONS } from '@media-control/companion-protocol/permissions';
import { type UpdateJob, updateJobSchema } from '@media-control/companion-protocol/updates';
import type { HttpClient } from '@media-control/services/http/http-client';
import type { HttpRequest } from '@media-control/services/http/http-request';
import type { z } from 'zod';

import { createNodeHttpClient } from '@dev/node/node-adapter';

import { waitUntil } from '../servers/wait-until';
import { decodePairingCode } from './decode-pairing-code';

export interface PairedClient {
  /** Sends the device token with every request. */
  http: HttpClient;
  device: Device;
  deviceToken: string;
}

export interface EventRecording<Event> {
  events: Event[];
  /** Resolves when the server ends the stream, or after `close`. */
  ended: Promise<void>;
  close: () => void;
}

export function createPairingRequest(token: string, overrides: object = {}): HttpRequest {
  const json = { token, deviceName: 'Test phone', permissions: PERMISSIONS, ...overrides };
  return { method: 'POST', path: API_PATHS.pairing, json };
}

/** By default it connects to the code's address and pins the code's fingerprint, as the app does. */
export async function pairDevice(
  codeText: string,
  http = createNodeHttpClient(decodePairingCode(codeText)),
): Promise<PairedClient> {
  const request = createPairingRequest(decodePairingCode(codeText).token);
  const { device, deviceToken } = await http.requestJson(pairingResultSchema, request);
  return { device, deviceToken, http: http.withDefaults({ headers: { authorization: `Bearer ${deviceToken}` } }) };
}

/** Sends a request that is expected to fail. */
export async function fetchErrorCode(http: HttpClient, request: HttpRequest): Promise<string> {
  const { code } = await http.requestJson(errorBodySchema, { ...request, isExpectedResponse: () => true });
  return code;
}

export function recordEvents<Event>(http: HttpClient, path: string, schema: z.ZodType<Event>): EventRecording<Event> {
  const abortController = new AbortController();
  const events: Event[] = [];
  const onChunk = createEventDecoder(schema, (event) => events.push(event));
  const ended = http.streamBody({ path, signal: abortController.signal, onChunk });
  return { events, ended, close: () => abortController.abort() };
}

export function createUpdateRequest(containerId: string): HttpRequest {
  return { method: 'POST', path: getContainerEndpointPath(containerId, 'update') };
}

export function startUpdate(http: HttpClient, containerId: string): Promise<UpdateJob> {
  return http.requestJson(updateJobSchema, createUpdateRequest(containerId));
}

export function waitForJob(http: HttpClient, jobId: string): Promise<UpdateJob> {
  return waitUntil(
    () => http.requestJson(updateJobSchema, { path: getUpdateJobPath(jobId) }),
    (job) => job.finishedAtMs !== undefined,
  );
}

export async function runUpdate(http: HttpClient, containerId: string): Promise<UpdateJob> {
  return waitForJob(http, (await startUpdate(http, containerId)).id);
}
