export const MAX_NAME_LENGTH = 40;

// Letters that carry no separable accent, as passports' machine-readable lines spell them.
const SPELLED_OUT: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'OE',
  Þ: 'TH',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ŋ: 'N',
};

/** Evens out width, case and spacing. The spelling is never changed. */
export function cleanLatinName(typed: string): string {
  return typed
    .replace(/[‘’ʼʻ`´]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[\s/,]+/g, ' ')
    .trim();
}

/** The plain A–Z form that a ticket carries: `O'NEIL JOSÉ` is `ONEIL JOSE`. */
export function ticketName(name: string): string {
  return [
    ...cleanLatinName(name)
      .normalize('NFD')
      .replace(/[\u0300-\u036f']/g, ''),
  ]
    .map((letter) => SPELLED_OUT[letter] ?? letter)
    .join('')
    .replace(/[ .-]+/g, ' ')
    .trim();
}

export function isLatinName(name: string): boolean {
  return (
    name.length <= MAX_NAME_LENGTH && /^[A-Z][A-Z ]*$/.test(ticketName(name))
  );
}

export interface NameParts {
  family: string;
  given: string;
}

export function joinLatinName({ family, given }: NameParts): string {
  return cleanLatinName(`${family} ${given}`);
}

/** The family name comes first. It is the first word unless `family` says more. */
export function splitLatinName(
  name: string,
  family?: string | null,
): NameParts {
  const known =
    family && `${name} `.startsWith(`${family} `) ? family : name.split(' ')[0];
  return { family: known, given: name.slice(known.length).trim() };
}
