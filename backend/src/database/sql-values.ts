export type Statement = [text: string, values: unknown[]];

/** Collects a statement's parameters while its text is put together. */
export class SqlValues {
  private readonly values: unknown[] = [];

  /**
   * The placeholder that stands for `value` in the text. The sub-select hides the value from the
   * planner, which then keeps one plan: planning anew for each request costs more than running it.
   */
  add(value: unknown, type: string): string {
    return `(select $${this.values.push(value)}::${type})::${type}`;
  }

  statement(text: string): Statement {
    return [text, this.values];
  }
}
