import type { Statement } from './sql-values';

/**
 * A transaction's writes whose results nobody reads. They go out as one statement, because a trip to
 * PostgreSQL costs more than most of them do. Parts of one statement can't see each other's rows,
 * so it holds the writes of a table once.
 */
export class QueuedWrites {
  private readonly byTable = new Map<string, Statement[]>();

  get isEmpty(): boolean {
    return this.byTable.size === 0;
  }

  has(table: string): boolean {
    return this.byTable.has(table);
  }

  add(table: string, writes: Statement[]): void {
    this.byTable.set(table, writes);
  }

  /** Empties the queue. */
  take(): Statement {
    const writes = [...this.byTable.values()].flat();
    this.byTable.clear();
    return asOneStatement(writes);
  }
}

export function asOneStatement(writes: Statement[]): Statement {
  if (writes.length === 1) return writes[0];
  const values: unknown[] = [];
  // PostgreSQL runs every part that changes rows, but a `select` only if it is read.
  const reads: string[] = [];
  const parts = writes.map(([text, own], turn) => {
    const earlier = values.length;
    values.push(...own);
    if (text.startsWith('select')) reads.push(`(table write${turn})`);
    return `write${turn} as (${text.replace(/\$(\d+)/g, (_, at) => `$${Number(at) + earlier}`)})`;
  });
  return [`with ${parts.join(', ')} select ${reads.join(', ')}`, values];
}
