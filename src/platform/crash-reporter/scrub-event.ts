import { ServiceError } from '@media-control/services/http/service-error';
import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object/pick';

export const SCREEN_BREADCRUMB_CATEGORY = 'screen';

const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/** The SDK can parse a later line of `message` as a frame, and in an Expo app it gives that frame the bundle's filename. */
function isParsedFromMessage({ function: functionName }: StackFrame, message: string): boolean {
  const laterLines = message.split('\n').slice(1);
  return functionName !== undefined && laterLines.some((line) => line.includes(functionName));
}

function scrubFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter((frame) => BUNDLE_FILENAMES.includes(frame.filename ?? '') && !isParsedFromMessage(frame, message))
    .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']));
}

/** Omits `value`, the error's message: a library or a server can put anything in it. */
function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? [], value) },
  };
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  return breadcrumb.category === SCREEN_BREADCRUMB_CATEGORY
    ? pick(breadcrumb, ['category', 'message', 'timestamp'])
    : null;
}

/** Builds a new event from an allow-list of fields, so a field that the SDK adds later is not sent. */
export function scrubEvent(event: ErrorEvent, { originalException }: { originalException?: unknown }): ErrorEvent {
  const os = event.contexts?.os;

  return {
    ...pick(event, ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk']),
    type: undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    contexts: { os: { name: os?.name, version: os?.version } },
    tags: originalException instanceof ServiceError ? { serviceErrorKind: originalException.kind } : {},
  };
}
