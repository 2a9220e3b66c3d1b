/**
 * The editor's schema already drops fonts, colours and whatever else it doesn't
 * know. This rescues the structure that would be dropped with them.
 */
export function tidyPaste(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  rebuildWordLists(body);
  for (const heading of body.querySelectorAll('h1')) rename(heading, 'h2');
  for (const heading of body.querySelectorAll('h4, h5, h6'))
    rename(heading, 'h3');
  for (const table of body.querySelectorAll('table')) tidyTable(table);
  for (const ruby of body.querySelectorAll('ruby')) splitRuby(ruby);
  for (const paragraph of body.querySelectorAll('p')) {
    if (!paragraph.textContent?.trim() && !paragraph.querySelector('img'))
      paragraph.remove();
  }
  return body.innerHTML;
}

function rename(element: Element, tagName: string): Element {
  const renamed = element.ownerDocument.createElement(tagName);
  renamed.append(...element.childNodes);
  element.replaceWith(renamed);
  return renamed;
}

/** Newsletters and older pages lay whole articles out in cells. */
function holdsBlocks(cell: Element): boolean {
  return (
    cell.querySelector('h2, h3, ul, ol, blockquote, table, figure') !== null
  );
}

/** A table of facts stays, under its caption. One that only lays text out is dropped around it. */
function tidyTable(table: HTMLTableElement): void {
  if (table.caption) table.before(rename(table.caption, 'p'));
  const rows = [...table.rows];
  const cells = rows.flatMap((row) => [...row.cells]);
  const isOneColumn = rows.every((row) => row.cells.length < 2);
  if (isOneColumn || cells.some(holdsBlocks))
    table.replaceWith(...cells.map((cell) => rename(cell, 'div')));
}

/** One element may hold several words, each followed by its reading. */
function splitRuby(ruby: Element): void {
  let word: Node[] = [];
  for (const part of [...ruby.childNodes]) {
    if (part.nodeName === 'RP') continue;
    word.push(part);
    if (part.nodeName !== 'RT') continue;
    const pair = ruby.ownerDocument.createElement('ruby');
    pair.append(...word);
    ruby.before(pair);
    word = [];
  }
  ruby.replaceWith(...word);
}

const NUMBERED_MARKER = /^[(（]?[\da-z０-９]+[.)）．]|^[①-⑳]/i;

/** Word copies a list as paragraphs that name their level and start with a typed-out marker. */
function rebuildWordLists(body: HTMLElement): void {
  let openLists: Element[] = [];
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const level = /level(\d)/.exec(paragraph.getAttribute('style') ?? '')?.[1];
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="mso-list"]');
    const markerText = marker?.textContent?.trim() ?? '';
    const tagName = NUMBERED_MARKER.test(markerText) ? 'OL' : 'UL';
    marker?.remove();

    if (paragraph.previousElementSibling !== openLists[0]) openLists = [];
    const depth = Math.min(Number(level) - 1, openLists.length);
    if (openLists[depth]?.tagName !== tagName) {
      const list = body.ownerDocument.createElement(tagName);
      const start = /\d+/.exec(markerText.normalize('NFKC'))?.[0];
      if (start) list.setAttribute('start', start);
      if (depth === 0) paragraph.before(list);
      else openLists[depth - 1].lastElementChild?.append(list);
      openLists[depth] = list;
    }
    openLists = openLists.slice(0, depth + 1);
    openLists[depth].append(rename(paragraph, 'li'));
  }
}
