import {
  type BookingFileDto,
  escapeHtml,
  FORMATS,
  itemWords,
  type Locale,
  localized,
  type StatementSectionDto,
  type TripDto,
} from '@travel-booking/contract';
import { colors } from '../../styles';

/** A titled table, which starts a sheet of paper. */
export interface PagePart {
  title: string;
  note: string;
  rows: StatementSectionDto[];
}

const STYLE = `@page { size: A4; margin: 14mm; }
body { margin: 0; color: ${colors.text}; font: 9pt/1.45 -apple-system, 'Hiragino Sans', 'Noto Sans CJK JP', Meiryo, sans-serif; overflow-wrap: anywhere; }
section + section { break-before: page; }
h1 { margin: 0; font-size: 16pt; }
p { margin: 0; white-space: pre-line; }
header p { margin: 1mm 0 4mm; color: ${colors.secondaryText}; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.2mm 2mm; border: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
th { width: 42mm; white-space: pre-line; }`;

const paragraph = (text: string): string => `<p>${escapeHtml(text)}</p>`;

function partHtml({ title, note, rows }: PagePart): string {
  const body = rows.map(
    ({ heading, lines }) =>
      `<tr><th>${escapeHtml(heading)}</th><td>${lines.map(paragraph).join('')}</td></tr>`,
  );
  return `<section><header><h1>${escapeHtml(title)}</h1>${paragraph(note)}</header><table>${body.join('')}</table></section>`;
}

/** Built on the device, so that a saved trip prints with no network. */
export function printablePage(
  name: string,
  locale: Locale,
  parts: PagePart[],
): BookingFileDto {
  return {
    fileName: `${name}.html`,
    contentType: 'text/html',
    content: `<!doctype html><html lang="${locale}"><head><meta charset="utf-8"><title>${escapeHtml(name)}</title><style>${STYLE}</style></head><body>${parts.map(partHtml).join('')}</body></html>`,
  };
}

/** Each item at its local times, then the contacts abroad. */
export function itineraryRows(
  trip: TripDto,
  locale: Locale,
): StatementSectionDto[] {
  const { dateTime } = FORMATS[locale];
  const items = trip.itinerary.map((item) => {
    const { start, startZone, end, endZone } = item;
    const { title, location, notes } = itemWords(
      item,
      trip.accommodations,
      locale,
    );
    const until = end ? `\n→ ${dateTime(end, endZone ?? startZone)}` : '';
    return {
      heading: dateTime(start, startZone) + until,
      lines: [title, title.includes(location) ? '' : location, notes].filter(
        Boolean,
      ),
    };
  });
  const contacts = trip.contacts.map((contact) => ({
    heading: localized(contact, 'label', locale),
    lines: [contact.phone, localized(contact, 'hours', locale)],
  }));
  return [...items, ...contacts];
}
