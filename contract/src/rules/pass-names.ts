import { cleanLatinName, ticketName } from './names';

export interface PassTraveller {
  id: string;
  nameLatin: string;
}

const TITLES = [
  '',
  'MR',
  'MS',
  'MRS',
  'MISS',
  'MSTR',
  'DR',
  'PROF',
  'CHD',
  'INF',
];
/** The field holds 20; a cut that falls after a space shows as 19. */
const CUT_NAME_LENGTH = 19;
/** A family name is cut here to leave room for a slash and an initial. */
const CUT_FAMILY_LENGTH = 18;
/** The other way in which passports spell these (ICAO Doc 9303). */
const OTHER_SPELLINGS: Record<string, string> = {
  Ä: 'AE',
  Ö: 'OE',
  Ü: 'UE',
  Å: 'AA',
  Ø: 'O',
};

function lettersOf(name: string): string {
  return ticketName(name).replace(/[^A-Z]/g, '');
}

/** `SATO/HANAMS` is `SATO HANA`. Spellings are never evened out: `ONO` is not `OHNO`. */
export function isPassFor(passName: string, nameLatin: string): boolean {
  const [family, given = ''] = passName.split('/').map(lettersOf);
  const name = lettersOf(nameLatin);
  if (!family) return false;
  const mayBeCut = passName.length >= CUT_NAME_LENGTH;
  if (passName.indexOf('/') === CUT_FAMILY_LENGTH && name.startsWith(family)) {
    return ticketName(nameLatin)
      .split(' ')
      .slice(1)
      .some((word) => word.startsWith(given));
  }
  return TITLES.some((title) =>
    mayBeCut
      ? (name + title).startsWith(family + given)
      : name + title === family + given,
  );
}

/** How else an airline may write a name: umlauts spelled out, middle names dropped, a single name padded. */
function otherFormsOf(nameLatin: string): string[] {
  const spelledOut = cleanLatinName(nameLatin).replace(
    /[ÄÖÜÅØ]/g,
    (letter) => OTHER_SPELLINGS[letter],
  );
  return [nameLatin, spelledOut].flatMap((spelling) => {
    const name = ticketName(spelling);
    const words = name.split(' ');
    if (words.length === 1)
      return [
        name,
        `${name} ${name}`,
        `${name} FNU`,
        `FNU ${name}`,
        `LNU ${name}`,
      ];
    return words
      .slice(1)
      .map((_, index) => words.slice(0, index + 2).join(' '));
  });
}

/** Those whom a pass names: whoever has just that name, or else whoever has it in another form. */
export function namedOnPass<Person extends { nameLatin: string }>(
  passName: string,
  people: Person[],
): Person[] {
  const exact = people.filter(({ nameLatin }) =>
    isPassFor(passName, nameLatin),
  );
  if (exact.length > 0) return exact;
  return people.filter(({ nameLatin }) =>
    otherFormsOf(nameLatin).some((form) => isPassFor(passName, form)),
  );
}

/** Another form of a name counts only when nobody else in the party fits. */
export function isPassOf(
  passName: string,
  traveller: PassTraveller,
  party: PassTraveller[],
): boolean {
  if (isPassFor(passName, traveller.nameLatin)) return true;
  const named = namedOnPass(passName, party);
  return named.length === 1 && named[0].id === traveller.id;
}

/** The letters of the name on a pass, as they stand and without what may be a title. */
export function passNameReadings(passName: string): string[] {
  const letters = lettersOf(passName);
  return TITLES.filter((title) => letters.endsWith(title)).map((title) =>
    letters.slice(0, letters.length - title.length),
  );
}
