import { seatsLeft, type DepartureDto } from '@travel-booking/contract';
import type { Database } from '../../database/database';
import { dateSql, type Day } from './copy/days';
import { EDITION } from './copy/read-copy';

export type Seats = Omit<
  DepartureDto,
  'productId' | 'date' | 'pricePerAdult' | 'pricePerChild'
>;

/** One table's counts, by record and day, as far as a search has asked for them. */
class Counts<Count> {
  /** Null while a count is asked for and not yet read. */
  private readonly counts = new Map<string, Map<Day, Count | null>>();
  private ids: string[] = [];
  private days: Day[] = [];

  get hasQuestions(): boolean {
    return this.ids.length > 0;
  }

  /** Undefined until it has been read. */
  get(id: string, day: Day): Count | undefined {
    return this.counts.get(id)?.get(day) ?? undefined;
  }

  /** Adds it to the next read. */
  ask(id: string, day: Day): void {
    let byDay = this.counts.get(id);
    if (!byDay) this.counts.set(id, (byDay = new Map()));
    if (byDay.has(day)) return;
    byDay.set(day, null);
    this.ids.push(id);
    this.days.push(day);
  }

  /** As two array literals. The driver would escape each element, which these don't need. */
  questions(): string[] {
    return [`{${this.ids.join()}}`, `{${this.days.join()}}`];
  }

  answer(counts: Count[]): void {
    this.ids.forEach((id, position) =>
      this.counts.get(id)!.set(this.days[position], counts[position]),
    );
    this.ids = [];
    this.days = [];
  }
}

/** The sub-selects hide the arrays from the planner, which then keeps one plan. */
function answersSql(
  answer: string,
  table: string,
  owner: string,
  firstValue: number,
): string {
  return `to_json(array(
    select (select ${answer} from ${table} where ${owner} = asked.id and date = ${dateSql('asked.day')})
    from unnest((select $${firstValue}::uuid[]), (select $${firstValue + 1}::integer[])) with ordinality asked (id, day, position)
    order by position))`;
}

const LEFT = 'greatest(0, total - held - sold)';
const SEATS =
  'json_build_array(id, seats_total, seats_held, seats_sold, stopped)';

const READ = `select ${EDITION} as edition,
  ${answersSql(SEATS, 'departure', 'product_id', 1)} as departures,
  ${answersSql(LEFT, 'leg_allotment', 'leg_id', 3)} as legs,
  ${answersSql(LEFT, 'room_allotment', 'room_plan_id', 5)} as rooms`;

type SeatsRow = [string, number, number, number, boolean];

interface Answers {
  edition: number | null;
  departures: (SeatsRow | null)[];
  legs: (number | null)[];
  rooms: (number | null)[];
}

const DELETED: SeatsRow = ['', 0, 0, 0, true];

function seatsOf(row: SeatsRow | null): Seats {
  const [id, seatsTotal, seatsHeld, seatsSold, stopped] = row ?? DELETED;
  const seats = { id, seatsTotal, seatsHeld, seatsSold, stopped, seatsLeft: 0 };
  seats.seatsLeft = seatsLeft(seats);
  return seats;
}

/** What is left to sell, as one search has read it. No other search ever sees it. */
export class LiveStock {
  /** By product. */
  readonly departures = new Counts<Seats>();
  readonly legs = new Counts<number>();
  /** By the plan that keeps the allotment. */
  readonly rooms = new Counts<number>();

  get hasQuestions(): boolean {
    const { departures, legs, rooms } = this;
    return departures.hasQuestions || legs.hasQuestions || rooms.hasQuestions;
  }

  /** Answers all that has been asked, in one statement. Returns the catalog's edition. */
  async read(db: Database): Promise<number | null> {
    const [{ edition, departures, legs, rooms }] = await db.query<Answers>(
      READ,
      [
        ...this.departures.questions(),
        ...this.legs.questions(),
        ...this.rooms.questions(),
      ],
    );
    this.departures.answer(departures.map(seatsOf));
    this.legs.answer(legs.map((left) => left ?? 0));
    this.rooms.answer(rooms.map((left) => left ?? 0));
    return edition;
  }
}
