import {
  checkDto,
  cleanLatinName,
  type FieldProblems,
  isLatinName,
  isPastDate,
  joinLatinName,
  overageChildren,
  type Party,
  readDate,
  splitLatinName,
  TravellerInputDto,
  TravellerNameDto,
  type UserDto,
} from '@travel-booking/contract';

/** A name as the form holds it: as typed, with family and given name apart. */
export interface NameEntry {
  familyName: string;
  givenName: string;
}

export interface TravellerEntry extends NameEntry {
  birthDate: string;
}

export const BLANK_TRAVELLER: TravellerEntry = {
  familyName: '',
  givenName: '',
  birthDate: '',
};

export function entryOf({
  familyName,
  givenName,
  birthDate,
}: TravellerEntry): TravellerEntry {
  return { familyName, givenName, birthDate };
}

export function entryFromProfile({
  nameLatin,
  familyNameLatin,
  birthDate,
}: UserDto): TravellerEntry {
  const { family, given } = splitLatinName(nameLatin ?? '', familyNameLatin);
  return { familyName: family, givenName: given, birthDate: birthDate ?? '' };
}

export function nameInput({
  familyName,
  givenName,
}: NameEntry): TravellerNameDto {
  return {
    nameLatin: joinLatinName({ family: familyName, given: givenName }),
    familyName: cleanLatinName(familyName),
  };
}

/** The server judges one name; this says which of the two inputs is at fault. */
export function nameProblems(entry: NameEntry): FieldProblems {
  if (!entry.familyName.trim()) return { familyName: 'required' };
  const problems: FieldProblems = {};
  const { fields } = checkDto(TravellerNameDto, nameInput(entry));
  if (fields?.familyName) problems.familyName = fields.familyName;
  const givenIsAtFault = fields?.familyName
    ? entry.givenName.trim() && !isLatinName(cleanLatinName(entry.givenName))
    : fields?.nameLatin;
  if (givenIsAtFault) problems.givenName = 'latin_name';
  return problems;
}

export function travellerInput(entry: TravellerEntry): TravellerInputDto {
  return { ...nameInput(entry), birthDate: entry.birthDate };
}

/** Problems by path, such as `travellers.1.birthDate`, by the rules that the server applies. */
export function travellerProblems(
  entries: TravellerEntry[],
  booking: Party & { departureDate: string },
  now: Date,
): FieldProblems {
  const birthDates = entries.map(({ birthDate }) => readDate(birthDate));
  const dateProblems = entries.map((entry, index) => {
    const { fields } = checkDto(TravellerInputDto, travellerInput(entry));
    return (
      fields?.birthDate ??
      (isPastDate(birthDates[index], now) ? undefined : 'not_past')
    );
  });
  const tooOld = overageChildren(
    birthDates.map((birthDate, index) => ({
      birthDate: dateProblems[index] ? '1900-01-01' : birthDate,
    })),
    booking,
    booking.departureDate,
  );

  return Object.fromEntries(
    entries.flatMap((entry, index) => {
      const birthDate =
        dateProblems[index] ??
        (tooOld.includes(index) ? 'child_too_old' : undefined);
      return Object.entries({
        ...nameProblems(entry),
        ...(birthDate && { birthDate }),
      }).map(([field, problem]) => [`travellers.${index}.${field}`, problem]);
    }),
  );
}

/** The list after the traveller at `index` has become the last of the adults. */
export function movedToAdults(
  entries: TravellerEntry[],
  index: number,
  adults: number,
): TravellerEntry[] {
  const others = entries.filter((_, position) => position !== index);
  return [...others.slice(0, adults), entries[index], ...others.slice(adults)];
}
