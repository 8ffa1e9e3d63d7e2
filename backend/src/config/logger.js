import pino from 'pino';

/**
 * Errors of pg and axios hold row values and credentials in their other
 * properties, so only these are logged.
 */
function serializeError({name, code, message, stack}) {
  return {name, code, message, stack};
}

/** Log an error under the key `err`. `logDestination` defaults to stdout. */
export function createLogger({logLevel, logDestination}) {
  return pino(
    {level: logLevel, serializers: {err: serializeError}},
    logDestination,
  );
}
