import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const REDACTED = '[redacted]';
/** The JavaScript engine writes these messages from identifiers in the code, so they hold no user data. */
const ENGINE_MESSAGES = [
  /^Cannot (read|set) property '[a-z_$]+' of (undefined|null)$/i,
  /^Cannot convert (undefined|null) value to object$/,
  /^[a-z_$.]+ is not a function( \(it is \w+\))?$/i,
  /^Property '[a-z_$]+' doesn't exist$/i,
  /^Maximum call stack size exceeded$/,
];

/**
 * Sentry parses a URL on a later line of an error message as a frame with no position, and copies that URL
 * to frames that have no file name.
 */
function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter((frame) => frame.lineno !== undefined || frame.instruction_addr !== undefined)
    .map((frame) => ({ ...frame, filename: frame.filename?.replace(/\?.*/, '') }));
}

function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  const isEngineMessage = ENGINE_MESSAGES.some((pattern) => pattern.test(value));
  return {
    type,
    value: isEngineMessage ? value : REDACTED,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: scrubFrames(stacktrace.frames) },
  };
}

/**
 * No pattern can recognize a search word or a referral note, so every part of an event that may hold free
 * text is dropped. The error type, stack trace, tags and device description remain.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, request, user, extra, transaction, contexts, exception, ...retainedFields } = event;
  return {
    ...retainedFields,
    contexts: {
      app: contexts?.app,
      os: contexts?.os,
      device: contexts?.device && { ...contexts.device, name: undefined },
    },
    exception: exception && { values: exception.values?.map(scrubException) },
  };
}
