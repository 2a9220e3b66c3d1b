export const LOCALES = ['en', 'ja'] as const;
export type Locale = (typeof LOCALES)[number];

/** Reads `title` or `titleJa`; text with no Japanese version shows as written. */
export function localized<Key extends string>(
  record: Record<Key, string> & Partial<Record<`${Key}Ja`, string | null>>,
  key: Key,
  locale: Locale,
): string {
  const texts: Record<string, string | null | undefined> = record;
  return (locale === 'ja' && texts[`${key}Ja`]) || record[key];
}
