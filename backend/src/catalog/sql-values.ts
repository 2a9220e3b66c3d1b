export type Statement = [text: string, values: unknown[]];

/** Collects a statement's parameters while its text is put together. */
export class SqlValues {
  private readonly values: unknown[] = [];

  /** The placeholder that stands for `value` in the text. */
  add(value: unknown, type: string): string {
    return `$${this.values.push(value)}::${type}`;
  }

  statement(text: string): Statement {
    return [text, this.values];
  }
}
