import type { EntityClass } from '@mikro-orm/core';
import type { FieldProblems } from '@travel-booking/contract';
import type { Database } from '../../database/database';

interface Coded {
  id: string;
  code: string;
}

export async function codeProblems(
  db: Database,
  entity: EntityClass<Coded>,
  { code }: { code: string | null },
  before?: Coded,
): Promise<FieldProblems> {
  if (!code || code === before?.code) return {};
  return (await db.em.count(entity, { code })) > 0
    ? { code: 'code_taken' }
    : {};
}

/** Leaves a blank code out, so that the database gives one or the record keeps its own. */
export function withoutBlankCode({
  code,
  ...fields
}: {
  code: string | null;
}): object {
  return code ? { ...fields, code } : fields;
}
