// Each function turns text as people type it into its one stored form, and
// leaves what it cannot read for the field's rule to refuse.

const DASHES = /[‐-―−ー]/g;

/** Full-width letters and digits become plain ones; spaces collapse. */
export function plainWidth(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

export function readNumber(text: string): number | string {
  const plain = plainWidth(text).replace(/^−/, '-');
  return /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(plain)
    ? Number(plain.replace(/,/g, ''))
    : text;
}

export function readYen(text: string): number | string {
  // A Japanese keyboard's yen key can type a backslash.
  const amount = plainWidth(text).replace(
    /^([¥\\]|JPY) ?| ?(円|yen|JPY)$/gi,
    '',
  );
  // 48.000 is forty-eight thousand to some and forty-eight to others.
  return amount === '' || amount.includes('.') ? text : readNumber(amount);
}

/** Year first only: 01/02/2027 has two readings. */
export function readDate(text: string): string {
  const plain = plainWidth(text).replace(DASHES, '-');
  const parts =
    /^(\d{4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,2})日?$/.exec(plain) ??
    /^(\d{4})(\d{2})(\d{2})$/.exec(plain);
  if (!parts) return text;
  return `${parts[1]}-${parts[2].padStart(2, '0')}-${parts[3].padStart(2, '0')}`;
}

export function readTime(text: string): string {
  const parts = /^(\d{1,2})[:.時]?(\d{2})分?$/.exec(plainWidth(text));
  return parts ? `${parts[1].padStart(2, '0')}:${parts[2]}` : text;
}

export function readPhone(text: string): string {
  return plainWidth(text).replace(DASHES, '-');
}

export function readEmail(text: string): string {
  return plainWidth(text).toLowerCase();
}
