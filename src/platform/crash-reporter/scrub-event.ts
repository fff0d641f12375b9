import { ServiceError } from '@media-control/services/http/service-error';
import type { ErrorEvent, EventHint, Exception, StackFrame } from '@media-control/tree-shaken/sentry';
import { pick } from 'es-toolkit/object/pick';

export const SCREEN_BREADCRUMB_CATEGORY = 'screen';

const BUNDLE_NAMES = ['main.jsbundle', 'index.android.bundle'];

/** Drops a frame outside the bundle: the SDK can parse a later line of the error's message as a frame. */
function scrubFrame(frame: StackFrame): StackFrame | undefined {
  const bundleName = BUNDLE_NAMES.find((name) => frame.filename?.endsWith(name));
  if (bundleName === undefined || frame.colno === undefined) {
    return undefined;
  }
  // Hermes reports a 0-based bytecode offset, and Sentry expects a 1-based column.
  return { ...pick(frame, ['function', 'lineno', 'in_app']), filename: `app:///${bundleName}`, colno: frame.colno + 1 };
}

/** Omits `value`, the error's message: a library or a server can put anything in it. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => scrubFrame(frame) ?? []) },
  };
}

/** Builds a new event from an allow-list of fields, so a field that the SDK adds later is not sent. */
export function scrubEvent(event: ErrorEvent, { originalException }: EventHint): ErrorEvent {
  const os = event.contexts?.os;

  return {
    ...pick(event, ['event_id', 'timestamp', 'level', 'platform', 'release', 'environment', 'sdk']),
    type: undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ category }) => category === SCREEN_BREADCRUMB_CATEGORY)
      .map((breadcrumb) => pick(breadcrumb, ['category', 'message', 'timestamp'])),
    contexts: { os: { name: os?.name, version: os?.version } },
    tags: originalException instanceof ServiceError ? { serviceErrorKind: originalException.kind } : {},
  };
}
