import {
  type BookedParty,
  type BookingDto,
  checkDto,
  cleanLatinName,
  type FieldProblems,
  isLatinName,
  joinLatinName,
  readDate,
  splitLatinName,
  TravellerInputDto,
  TravellerNameDto,
  travellerKinds,
  travellerProblems,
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

/** With the date as the rules read it. */
export function travellerInput(entry: TravellerEntry): TravellerInputDto {
  return { ...nameInput(entry), birthDate: readDate(entry.birthDate) };
}

export function bookedParty(booking: BookingDto): BookedParty {
  return { ...booking, infantAgeLimit: booking.product.infantAgeLimit };
}

/** Saving the names again leaves everyone in the room that they were given. */
export function keepingRooms(
  entries: TravellerEntry[],
  booking: BookingDto,
): TravellerInputDto[] {
  const kinds = travellerKinds(entries.map(travellerInput), booking);
  return entries.map((entry, index) => {
    const saved = booking.travellers.at(index);
    return {
      ...travellerInput(entry),
      room: saved?.kind === kinds[index] ? saved.room : undefined,
    };
  });
}

/** Problems by path, such as `travellers.1.birthDate`, by the rules that the server applies. */
export function entryProblems(
  entries: TravellerEntry[],
  booking: BookedParty,
  now: Date,
): FieldProblems {
  const refused = travellerProblems(entries.map(travellerInput), booking, now);
  return Object.fromEntries(
    entries.flatMap((entry, index) => {
      const path = `travellers.${index}`;
      const misread = checkDto(TravellerInputDto, travellerInput(entry)).fields
        ?.birthDate;
      const problems = {
        familyName: misread ? undefined : refused[`${path}.nameLatin`],
        ...nameProblems(entry),
        birthDate: misread ?? refused[`${path}.birthDate`],
      };
      return Object.entries(problems).flatMap(([field, problem]) =>
        problem ? [[`${path}.${field}`, problem]] : [],
      );
    }),
  );
}

/** The list with one entry taken out and put back at `to`. */
export function moved<Entry>(
  entries: Entry[],
  from: number,
  to: number,
): Entry[] {
  const others = entries.filter((_, position) => position !== from);
  return [...others.slice(0, to), entries[from], ...others.slice(to)];
}
