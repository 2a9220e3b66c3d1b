import pLimit from 'p-limit';

/**
 * Node runs native work on four threads, which also compress replies and read the web
 * app's files. Were all four hashing or resizing, every request would queue behind them.
 */
const allKinds = pLimit(3);

/** A queue for one kind of slow native work, which leaves room for the other kinds. */
export function nativeWorkQueue(): <Result>(
  work: () => Promise<Result>,
) => Promise<Result> {
  const thisKind = pLimit(2);
  return (work) => thisKind(() => allKinds(work));
}
