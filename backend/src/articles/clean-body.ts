import {
  ARTICLE_LINK,
  bodyPicturePath,
  chipMarkup,
  isId,
  pictureIdAt,
  replaceChips,
  replacePictures,
  withoutEmptyBlocks,
} from '@travel-booking/contract';
import { createRequire } from 'node:module';
import type sanitizeHtml from 'sanitize-html';

const load = createRequire(__filename);

/** Far deeper than a list can be indented on any screen. */
const MAX_NESTING = 120;
const MAX_PASSES = 6;

function keeping(
  tagName: string,
  pick: (given: sanitizeHtml.Attributes) => sanitizeHtml.Attributes,
): sanitizeHtml.Transformer {
  return (_tagName, given) => ({ tagName, attribs: pick(given) });
}

function matching(
  given: sanitizeHtml.Attributes,
  patterns: Record<string, RegExp>,
): sanitizeHtml.Attributes {
  return Object.fromEntries(
    Object.entries(patterns)
      .filter(([name, pattern]) => pattern.test(given[name] ?? ''))
      .map(([name]) => [name, given[name]]),
  );
}

const NUMBERING = { start: /^-?\d{1,9}$/, type: /^[ai]$/i };
const SPAN = /^([2-9]|[1-9]\d{1,2})$/;
const SPANS = { colspan: SPAN, rowspan: SPAN };

const ALLOW_LIST: sanitizeHtml.IOptions = {
  allowedTags: [
    ...['p', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote', 'br'],
    ...['strong', 'em', 'a', 'span', 'figure', 'img', 'figcaption'],
    ...['s', 'ruby', 'rt', 'table', 'tbody', 'tr', 'th', 'td'],
  ],
  allowedAttributes: {
    a: ['href'],
    img: ['src', 'alt'],
    span: ['data-destination'],
    ol: Object.keys(NUMBERING),
    th: Object.keys(SPANS),
    td: Object.keys(SPANS),
  },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  nonTextTags: [
    ...['script', 'style', 'title', 'template', 'noscript', 'iframe'],
    ...['object', 'svg', 'textarea', 'option', 'xmp', 'rp'],
  ],
  nestingLimit: MAX_NESTING,
  transformTags: {
    h1: 'h2',
    h4: 'h3',
    h5: 'h3',
    h6: 'h3',
    b: 'strong',
    i: 'em',
    del: 's',
    strike: 's',
    thead: 'tbody',
    tfoot: 'tbody',
    ol: keeping('ol', (given) => matching(given, NUMBERING)),
    th: keeping('th', (given) => matching(given, SPANS)),
    td: keeping('td', (given) => matching(given, SPANS)),
    a: keeping('a', ({ href = '' }) => ({ href: href.trim() })),
    img: keeping('img', ({ src = '', alt = '' }) => {
      const pictureId = pictureIdAt(src);
      return { src: pictureId ? bodyPicturePath(pictureId) : '', alt };
    }),
    span: keeping('span', (given) => ({
      'data-destination': given['data-destination']?.toLowerCase() ?? '',
    })),
  },
  exclusiveFilter: ({ tag, attribs }) => {
    if (tag === 'img') return !attribs.src;
    const isBareText =
      (tag === 'a' && !ARTICLE_LINK.test(attribs.href ?? '')) ||
      (tag === 'span' && !isId(attribs['data-destination']));
    return isBareText ? 'excludeTag' : false;
  },
};

/**
 * Keeps only what the allow-list names. Dropping a tag can leave a nesting that
 * parses differently next time, so it repeats until another save would change nothing.
 */
export function cleanBody(html: string): string {
  const sanitize: typeof sanitizeHtml = load('sanitize-html');
  let body = html;
  for (let pass = 0; pass < MAX_PASSES; pass += 1) {
    const cleaned = withoutEmptyBlocks(sanitize(body, ALLOW_LIST)).trim();
    if (cleaned === body) break;
    body = cleaned;
  }
  return body;
}

export interface KnownReferences {
  destinationNames: ReadonlyMap<string, string>;
  pictureIds: ReadonlySet<string>;
}

/** Gives each chip its place's name. One whose place is gone becomes plain text. */
export function labelChips(
  body: string,
  destinationNames: ReadonlyMap<string, string>,
): string {
  return replaceChips(body, (id, label) => {
    const name = destinationNames.get(id);
    return name === undefined
      ? label.replace(/<[^>]*>/g, '')
      : chipMarkup(id, name);
  });
}

/** Labels the chips of a clean body, and drops the pictures that aren't stored. */
export function resolveReferences(
  cleaned: string,
  known: KnownReferences,
): string {
  const withChips = labelChips(cleaned, known.destinationNames);
  return cleanBody(
    replacePictures(withChips, (id, alt) =>
      known.pictureIds.has(id)
        ? `<img src="${bodyPicturePath(id)}" alt="${alt}" />`
        : '',
    ),
  );
}
