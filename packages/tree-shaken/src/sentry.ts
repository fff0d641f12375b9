export { BrowserClient, defaultStackParser, makeFetchTransport, Scope } from '@sentry/browser';
export type { ErrorEvent, EventHint, Exception, StackFrame } from '@sentry/browser';
