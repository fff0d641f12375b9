import { ServiceError } from '@media-control/services/http/service-error';
import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit';

export const SCREEN_BREADCRUMB_CATEGORY = 'screen';

// The stack parser can mistake a line of a multi-line message for a frame, so only the bundle's frames are kept.
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE_FILENAMES.includes(filename))
    .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']));
}

/** Omits `value`, the error's message: a library or a server can put anything in it. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: scrubFrames(stacktrace?.frames) },
  };
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  return breadcrumb.category === SCREEN_BREADCRUMB_CATEGORY
    ? pick(breadcrumb, ['category', 'message', 'timestamp'])
    : null;
}

/** Builds a new event from an allow-list of fields, so a field that the SDK adds later is not sent. */
export function scrubEvent(event: ErrorEvent, { originalException }: { originalException?: unknown }): ErrorEvent {
  const { os, device } = event.contexts ?? {};

  return {
    ...pick(event, ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk']),
    type: undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    tags: originalException instanceof ServiceError ? { serviceErrorKind: originalException.kind } : {},
  };
}
