import { picturePath } from '../media/picture-sizes';

/**
 * A stored body is HTML in which chips and pictures are always spelled one way,
 * and every `<` of the text is escaped. That is what makes these patterns exact.
 */
const CHIP = /<span data-destination="([0-9a-f-]{36})">(.*?)<\/span>/gs;
const PICTURE =
  /<img src="\/pictures\/([0-9a-f-]{36})\/\d+" alt="([^"]*)" \/>/g;
const PICTURE_ADDRESS =
  /^\/pictures\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/\d+$/;
const BODY_PICTURE_WIDTH = 1280;

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** The only kinds of address that a link in an article may have. */
export const ARTICLE_LINK = /^(https?:\/\/|mailto:|tel:)\S+$/i;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPES[character]);
}

export function chipMarkup(destinationId: string, name: string): string {
  return `<span data-destination="${destinationId}">${escapeHtml(name)}</span>`;
}

export function bodyPicturePath(pictureId: string): string {
  return picturePath(pictureId, BODY_PICTURE_WIDTH);
}

/** The id in an address of one of our own pictures; null for any other address. */
export function pictureIdAt(address: string): string | null {
  return PICTURE_ADDRESS.exec(address)?.[1] ?? null;
}

export function replaceChips(
  body: string,
  draw: (destinationId: string, labelHtml: string) => string,
): string {
  return body.replace(CHIP, (_chip, id: string, label: string) =>
    draw(id, label),
  );
}

export function replacePictures(
  body: string,
  draw: (pictureId: string, altHtml: string) => string,
): string {
  return body.replace(PICTURE, (_picture, id: string, alt: string) =>
    draw(id, alt),
  );
}

function idsMatching(pattern: RegExp, body: string): string[] {
  return [...new Set([...body.matchAll(pattern)].map((match) => match[1]))];
}

export function chipIdsIn(body: string): string[] {
  return idsMatching(CHIP, body);
}

export function pictureIdsIn(body: string): string[] {
  return idsMatching(PICTURE, body);
}

const BLANK = String.raw`(?:\s|&nbsp;|<br ?/?>)*`;
// An item must begin with a paragraph, so an empty one stays where more follows it.
const EMPTY_BLOCK = new RegExp(
  [
    `<li>(?:<p>${BLANK}</p>)?</li>`,
    `(?<!<li>)<p>${BLANK}</p>`,
    `<(h2|h3|ul|ol|blockquote)(?: [^>]*)?>${BLANK}</\\1>`,
  ].join('|'),
  'g',
);

/** Spacing is the typesetter's job, so blank lines and empty bullets are not part of an article. */
export function withoutEmptyBlocks(body: string): string {
  const shorter = body.replace(EMPTY_BLOCK, '');
  return shorter === body ? body : withoutEmptyBlocks(shorter);
}

const READING = /<rt>(.*?)<\/rt>/gs;

/** The readings that a stored body prints above its words. */
export function readingsIn(body: string): string[] {
  return [...body.matchAll(READING)].map((match) => plainTextOf(match[1]));
}

/** The words of a stored body without their readings, with a line break after each block. */
export function plainTextOf(body: string): string {
  return body
    .replace(READING, '')
    .replace(/<\/(?:p|h2|h3|li|blockquote|figcaption|th|td)>|<br ?\/?>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&nbsp;/g, ' ')
    .replace(/&amp;/g, '&')
    .trim();
}
