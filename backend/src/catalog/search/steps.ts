/**
 * Work that pauses whenever it has asked `LiveStock` for counts, and goes on once they are read.
 * Long work also pauses with nothing asked, to let other requests have the node.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** Keeps each stretch between two pauses to about a millisecond. */
const MOST_AT_ONCE = 64;

/**
 * Runs tasks side by side, so that they share their reads. A task is taken from `tasks` only when there is
 * room for it, which starts at `atOnce` and doubles with each read.
 */
export function* sideBySide(
  tasks: Iterable<Steps<unknown>>,
  atOnce: number = MOST_AT_ONCE,
): Steps<void> {
  const goesOn = (task: Steps<unknown>): boolean => !task.next().done;
  let waiting: Steps<unknown>[] = [];
  let started = 0;
  for (const task of tasks) {
    if (goesOn(task)) waiting.push(task);
    started++;
    while (waiting.length >= atOnce || started === MOST_AT_ONCE) {
      yield;
      waiting = waiting.filter(goesOn);
      atOnce = Math.min(2 * atOnce, MOST_AT_ONCE);
      started = 0;
    }
  }
  while (waiting.length > 0) {
    yield;
    waiting = waiting.filter(goesOn);
  }
}

/** Each item's result, in the order of the items. */
export function* forEach<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  function* task(item: Item, position: number): Steps<void> {
    results[position] = yield* work(item);
  }
  yield* sideBySide(items.map(task));
  return results;
}
