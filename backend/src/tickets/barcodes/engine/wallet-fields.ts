import { DateTime } from 'luxon';
import type { PrintedFacts } from './barcode-job';

type Json = Record<string, unknown>;

const FIELD_LISTS = [
  'headerFields',
  'primaryFields',
  'secondaryFields',
  'auxiliaryFields',
  'backFields',
];

// Airlines name their fields as they please. These go by a field's key or label, in lower case without separators.
const GATE =
  /^(dep(arture|art)?|boarding)?gate(no|number)?$|^(搭乗口|ゲート|搭乗ゲート)$/;
const BOARDING_TIME =
  /^board(ing|s)?(time|at|start|starts|begins)?$|^搭乗(開始|時刻|開始時刻|時間)$/;
const GROUP = /^(boarding)?(group|zone)$|^(搭乗)?グループ$/;
const SEAT = /^seat(no|number)?$|^座席(番号)?$/;

/** The objects in a list, from JSON that may hold anything. */
export function recordsIn(list: unknown): Json[] {
  return Array.isArray(list)
    ? list.filter((each) => typeof each === 'object' && each !== null)
    : [];
}

/** A dash or an empty field stands for "not known yet". */
function shortText(value: unknown, max: number): string | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = String(value).normalize('NFKC').trim();
  return text.length <= max && /^[\p{L}\d][\p{L}\d ./-]*$/u.test(text)
    ? text
    : undefined;
}

/** In ISO 8601. A date that is shown as written loses its offset, since that is then the airport's clock. */
function timeOf({ value, ignoresTimeZone }: Json): string | undefined {
  if (typeof value !== 'string') return undefined;
  const text = value.normalize('NFKC').trim().toUpperCase();
  if (/^\d{4}-\d\d-\d\dT/.test(text)) {
    const instant = DateTime.fromISO(text, { setZone: true });
    if (!instant.isValid) return undefined;
    return ignoresTimeZone === true ? instant.toFormat('HH:mm') : text;
  }
  return ['H:mm', 'h:mma', 'HHmm']
    .map((format) =>
      DateTime.fromFormat(text.replace(' ', ''), format, {
        locale: 'en-US',
        zone: 'utc',
      }),
    )
    .find(({ isValid }) => isValid)
    ?.toFormat('HH:mm');
}

/** What a Wallet pass shows beside its code: by Apple's semantic tags where it has them, else by its fields. */
export function printedOn(pass: Json): PrintedFacts {
  const [tags = {}] = recordsIn([pass.semantics]);
  const fields = recordsIn([pass.boardingPass]).flatMap((style) =>
    FIELD_LISTS.flatMap((list) => recordsIn(style[list])),
  );
  const first = (
    names: RegExp,
    tagged: unknown,
    read: (field: Json) => string | undefined,
  ): string | undefined => {
    const named = fields.filter(({ key, label }) =>
      [key, label].some(
        (name) =>
          typeof name === 'string' &&
          names.test(name.toLowerCase().replace(/[\s_.:-]/g, '')),
      ),
    );
    return [{ value: tagged }, ...named].map(read).find(Boolean);
  };
  return {
    gate: first(GATE, tags.departureGate, ({ value }) => shortText(value, 20)),
    boardingTime: first(
      BOARDING_TIME,
      tags.currentBoardingDate ?? tags.originalBoardingDate,
      timeOf,
    ),
    boardingGroup: first(GROUP, tags.boardingGroup, ({ value }) =>
      shortText(value, 20),
    ),
    seat: first(SEAT, undefined, ({ value }) => shortText(value, 10)),
  };
}
