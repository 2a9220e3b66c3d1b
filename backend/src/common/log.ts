import { pino, type Logger } from 'pino';

/** Messages can quote a query's values, so only an error's kind and call stack are logged. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const isProgramFault = [TypeError, ReferenceError, RangeError].some(
    (kind) => error instanceof kind,
  );
  return {
    type: error.constructor.name,
    code,
    constraint,
    message:
      isProgramFault || log.isLevelEnabled('debug') ? error.message : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => /^\s+at .*:\d+\)?$/.test(line))
      .map((line) => line.trim()),
  };
}

/** JSON lines. Pass ids and `{ error }`, never a name, address, token or message body. */
export const log: Logger = pino({ serializers: { error: withoutValues } });
