/** A cell as a file holds it. A `Date`'s UTC fields are what the cell shows. */
export type Cell = string | number | boolean | Date | null | undefined;

/** CSV text that a spreadsheet would run as a formula, or turn into a number that has lost digits. */
export const NEEDS_APOSTROPHE =
  /^'*([=+\-@＝＋－＠\t\r]|(0\d+|\d{12,}|\d+E\d+)$)/i;
