import { Injectable } from '@nestjs/common';
import {
  LegInputDto,
  todayInJapan,
  type FieldProblems,
} from '@travel-booking/contract';
import type { Actor } from '../../../common/access';
import { editConflict } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database } from '../../../database/database';
import { readRows } from '../../../database/read-rows';
import { columnList, tableOf } from '../../../database/table';
import { byColumn } from '../../../database/write-rows';
import { Leg } from '../../entities';
import { LEG_USE_COLUMNS, legProblems, type UsedLeg } from '../leg-rules';
import {
  STAMP_COLUMNS,
  type BulkTable,
  type PlannedRow,
  type StoredRow,
  type Values,
} from './bulk-table';
import { inParts } from './in-parts';

const ROWS_PER_STATEMENT = 2000;
const NEW_LEG = new LegInputDto();

/** A row with no code is the leg that has the same of these, if there is one. So a file can be applied twice. */
const IDENTITY = [
  'serviceNumber',
  'travelClass',
  'fromName',
  'toName',
  'departureTime',
  'firstDate',
];
const NEEDED = [
  'mode',
  'carrier',
  'serviceNumber',
  'travelClass',
  'fromName',
  'departureTime',
  'toName',
  'arrivalTime',
];

type StoredLeg = StoredRow & UsedLeg & { id: string; code: string };

function identityOf(leg: Values): string {
  return JSON.stringify(IDENTITY.map((field) => leg[field] ?? null));
}

/** Trains and flights. A `code` that no leg has makes a new one. */
@Injectable()
export class BulkLegs implements BulkTable {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async plan(rows: Values[]): Promise<PlannedRow[]> {
    const uncoded = rows.filter(({ code }) => !code);
    const stored = await this.db.query<StoredLeg>(
      `select ${tableOf(this.db, Leg).selectList}, ${STAMP_COLUMNS}, ${LEG_USE_COLUMNS} from leg
       where code = any ($1) or (from_name || ' ' || to_name || ' ' || departure_time) = any ($2) order by code desc`,
      [
        rows.map(({ code }) => code),
        uncoded.map(
          (leg) => `${leg.fromName} ${leg.toName} ${leg.departureTime}`,
        ),
      ],
    );
    const known = new Map<string, StoredLeg>();
    for (const leg of stored)
      known.set(leg.code, leg).set(identityOf(leg), leg);
    const today = todayInJapan(this.clock.now());
    return rows.map((row) => {
      const name = (row.code as string | undefined) ?? identityOf(row);
      const before = known.get(name);
      const edit = Object.assign({}, row, {
        id: before?.id,
        code: before?.code ?? row.code,
        version: (before?.version ?? 0) + 1,
      });
      const after = { ...(before ?? NEW_LEG), ...edit };
      const missing = NEEDED.filter((field) => !(after as Values)[field]);
      const problems: FieldProblems =
        missing.length > 0
          ? Object.fromEntries(missing.map((field) => [field, 'required']))
          : legProblems(after as LegInputDto, today, before);
      return {
        key: before?.id ?? name,
        before: before ?? null,
        after,
        edit,
        problems,
      };
    });
  }

  write(actor: Actor, edits: Values[]): Promise<void> {
    const table = tableOf(this.db, Leg);
    // Setting a unique column, even to itself, would lock out the sales that refer to the leg.
    const replaced = Object.values(table.columns).filter(
      (column) => column !== 'id' && column !== 'code',
    );
    const upsert = `insert into leg (id, code, ${columnList(replaced)})
      select coalesce(id, gen_random_uuid()), coalesce(code, next_leg_code()), ${columnList(replaced)}
      from json_populate_recordset(null::leg, $1) given
      where version > 1 or not exists (select from leg where code = given.code)
      on conflict (id) do update set ${replaced.map((column) => `"${column}" = excluded."${column}"`)}
      where leg.version + 1 = excluded.version returning id`;
    const stamp = { updatedBy: actor.email, updatedAt: this.clock.now() };
    // Codes that the file chose are taken before any is given out.
    const coded = edits.filter(({ code }) => code);
    const uncoded = edits.filter(({ code }) => !code);
    const parts = [
      ...inParts(coded, ROWS_PER_STATEMENT, ({ code }) => code as string),
      ...inParts(uncoded, ROWS_PER_STATEMENT, (_leg, index) => index),
    ];
    return this.db.transaction(async () => {
      for (const part of parts) {
        const legs = await this.edited(part);
        const rows = legs.map((leg) => byColumn(table, { ...leg, ...stamp }));
        const saved = await this.db.query(upsert, [JSON.stringify(rows)]);
        if (saved.length < part.length) throw editConflict();
      }
    });
  }

  /** The whole legs. One that was saved again since the plan is refused later, by its version. */
  private async edited(edits: Values[]): Promise<Values[]> {
    const stored = await readRows(this.db, Leg, 'where id = any ($1)', [
      edits.flatMap(({ id }) => id ?? []),
    ]);
    const byId = new Map<unknown, Leg>(stored.map((leg) => [leg.id, leg]));
    return edits.map((edit) => {
      const before = edit.id ? byId.get(edit.id) : NEW_LEG;
      if (!before) throw editConflict();
      return { ...before, ...edit };
    });
  }
}
