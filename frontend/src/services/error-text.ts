import { parseProblem } from '@travel-booking/contract';
import { currentLocale, i18n, type Words } from './i18n';
import { RequestError } from './request-error';

export type ErrorArea = keyof Words;

function lookUp(
  table: 'errors' | 'problems',
  code: string | undefined,
  preferred?: ErrorArea,
): string | undefined {
  const areas = Object.keys(i18n.getResourceBundle('en', 'translation'));
  for (const area of preferred ? [preferred, ...areas] : areas) {
    const text: unknown = i18n.getResource(
      currentLocale(),
      'translation',
      `${area}.${table}.${code}`,
    );
    if (typeof text === 'string') return text;
  }
  return undefined;
}

/** Words for a failed request, from the `errors` of `area`, or of any area that knows the code. */
export function errorText(error: unknown, area?: ErrorArea): string {
  const code = error instanceof RequestError ? error.code : undefined;
  return lookUp('errors', code, area) ?? i18n.t('common.errors.unknown');
}

/** Words for a field's problem code, from any area's `problems`. */
export function problemText(problem = 'invalid'): string {
  const { code, limit = '' } = parseProblem(problem);
  return (
    lookUp('problems', code)?.replace('{{limit}}', limit) ??
    i18n.t('common.problems.invalid')
  );
}
