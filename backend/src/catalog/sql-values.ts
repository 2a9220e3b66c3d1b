/** Collects a statement's parameters while its text is put together. */
export class SqlValues {
  readonly list: unknown[] = [];

  /** The placeholder that stands for `value` in the text. */
  add(value: unknown, type: string): string {
    return `$${this.list.push(value)}::${type}`;
  }
}
