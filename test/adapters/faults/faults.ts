import type { ServiceErrorKind } from '@media-control/services/http/service-error';

interface FaultResponse {
  status: number;
  contentType: string;
  text: string;
}

export interface Fault {
  name: string;
  /** What the server sends first. A socket carries only `text`. */
  response?: FaultResponse;
  /** What the server does afterwards. `flood` sends data without end. */
  ending: 'close' | 'reset' | 'stall' | 'flood';
  /** The error of an HTTP request that meets the fault. */
  errorKind: ServiceErrorKind;
}

const SERVER_ERROR = { status: 500, contentType: 'text/plain', text: 'Internal Server Error' };
const HTML_PAGE = { status: 200, contentType: 'text/html', text: '<!doctype html><title>Sign in</title>' };
const EMPTY_BODY = { status: 200, contentType: 'application/json', text: '' };
const JSON_PREFIX = { status: 200, contentType: 'application/json', text: '{"result":[{"id":1}' };

export const HANG = { name: 'hang', ending: 'stall', errorKind: 'timeout' } as const;

export const FAULTS = [
  HANG,
  { name: 'reset', ending: 'reset', errorKind: 'unreachable' },
  { name: 'status 500', response: SERVER_ERROR, ending: 'close', errorKind: 'rejected' },
  { name: 'HTML page', response: HTML_PAGE, ending: 'close', errorKind: 'proxyLogin' },
  { name: 'empty body', response: EMPTY_BODY, ending: 'close', errorKind: 'invalidResponse' },
  { name: 'truncated JSON', response: JSON_PREFIX, ending: 'close', errorKind: 'invalidResponse' },
  { name: 'reset body', response: JSON_PREFIX, ending: 'reset', errorKind: 'unreachable' },
  { name: 'stalled body', response: JSON_PREFIX, ending: 'stall', errorKind: 'timeout' },
  { name: 'endless body', response: JSON_PREFIX, ending: 'flood', errorKind: 'responseTooLarge' },
] as const satisfies Fault[];

export type FaultName = (typeof FAULTS)[number]['name'];
