/** Why a field was refused: a code, with its limit after a colon (`too_long:40`). */
export type Problem = string;

/** Problems by field path, such as `travellers.0.nameLatin`. */
export type FieldProblems = Record<string, Problem>;

const EXPLANATIONS = {
  required: 'is required',
  invalid: 'is not valid',
  unknown_field: 'is not a field of this request',
  bad_character: 'holds a character that cannot be stored',
  too_short: 'must have at least # characters',
  too_long: 'must have at most # characters',
  too_small: 'must be at least #',
  too_large: 'must be at most #',
  too_few: 'must have at least # entries',
  too_many: 'must have at most # entries',
  whole_number: 'must be a whole number',
  yen: 'must be a whole amount of yen',
  date: 'must be a real date, year first (2027-02-03)',
  time: 'must be a time of day (09:30)',
  instant: 'must be a date and time with an offset (2027-02-03T09:30:00+09:00)',
  time_zone: 'must be a time zone such as Asia/Tokyo',
  choice: 'is not one of the choices',
  email: 'must be an e-mail address',
  phone: 'must be a phone number',
  latin_name: 'must be in Latin letters as in the passport, 1–40',
  https_url: 'must be a link that starts with https://',
  not_past: 'must be in the past',
} as const;

export type CommonProblemCode = keyof typeof EXPLANATIONS;

export function parseProblem(problem: Problem): {
  code: string;
  limit?: string;
} {
  const [code, limit] = problem.split(':');
  return { code, limit };
}

/** An English sentence for people who call the API by hand. */
export function explainProblems(fields: FieldProblems): string {
  return Object.entries(fields)
    .map(([path, problem]) => {
      const { code, limit = '' } = parseProblem(problem);
      const explanation: string =
        EXPLANATIONS[code as CommonProblemCode] ??
        `is refused (${code.replace(/_/g, ' ')})`;
      return `${path} ${explanation.replace('#', limit)}.`;
    })
    .join(' ');
}
