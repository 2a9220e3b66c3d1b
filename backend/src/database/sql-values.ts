export type Statement = [text: string, values: unknown[]];

/** Collects a statement's parameters while its text is put together. */
export class SqlValues {
  private readonly values: unknown[] = [];
  private readonly shared: string[] = [];

  /**
   * The placeholder that stands for `value` in the text. The sub-select hides the value from the
   * planner, which then keeps one plan: planning anew for each request costs more than running it.
   */
  add(value: unknown, type: string): string {
    return `(select $${this.values.push(value)}::${type})::${type}`;
  }

  /** The same for a `select` that uses the value in many places: each sub-select takes time to set up. */
  addShared(value: unknown, type: string): string {
    const position = this.values.push(value);
    this.shared.push(`$${position}::${type} as v${position}`);
    return `shared.v${position}`;
  }

  statement(text: string): Statement {
    if (this.shared.length === 0) return [text, this.values];
    return [
      `select found.* from (select ${this.shared.join(', ')} offset 0) shared, lateral (${text} offset 0) found`,
      this.values,
    ];
  }
}
