const BUILT_IN_KINDS = [TypeError, RangeError, ReferenceError, SyntaxError];

/** `at name (file:line:column)`, as Hermes and V8 write a frame. */
const FRAME =
  /^\s*at ([\w$.<> ]+) \((?:address at )?[^()]*?([\w.-]+)(?:[?#][^()]*?)?:(\d+):(\d+)\)$/;

/**
 * A copy that holds only an error's kind and the places in the code. A message
 * can quote anything, so none is kept, rather than trying to spot what is private.
 */
export function anonymousError(thrown: unknown): Error {
  const kind =
    BUILT_IN_KINDS.find((type) => thrown instanceof type)?.name ?? 'Error';
  const stack =
    thrown instanceof Error
      ? (thrown.stack ?? '').replace(thrown.message, '')
      : '';
  const frames = stack.split('\n').flatMap((line) => {
    const [, name, file, row, column] = FRAME.exec(line) ?? [];
    return name ? [`    at ${name} (${file}:${row}:${column})`] : [];
  });
  return Object.assign(new Error(kind), {
    stack: [`Error: ${kind}`, ...frames].join('\n'),
  });
}
