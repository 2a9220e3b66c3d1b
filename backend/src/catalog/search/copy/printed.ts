/**
 * Members of a JSON object, without its braces and with one character for each byte of UTF-8. A page of
 * results is joined from these: printing and encoding its Japanese text would cost more than the search.
 */
export type Printed<Members> = string & { readonly members?: Members };

export function print<Members extends object>(
  members: Members,
): Printed<Members> {
  return Buffer.from(JSON.stringify(members).slice(1, -1)).toString('latin1');
}

export function bytesOf(printed: string): Buffer {
  return Buffer.from(printed, 'latin1');
}
