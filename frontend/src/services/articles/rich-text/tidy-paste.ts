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
  for (const row of body.querySelectorAll('tr')) flattenRow(row);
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
    cell.querySelector('h2, h3, ul, ol, blockquote, table') !== null ||
    cell.querySelectorAll('p, div').length > 1
  );
}

function lineOf(row: Element, cells: Element[]): Element {
  const line = row.ownerDocument.createElement('p');
  for (const cell of cells) {
    const wrapper = cell.querySelector('p, div');
    wrapper?.replaceWith(' ', ...wrapper.childNodes, ' ');
    if (line.hasChildNodes()) line.append(' · ');
    line.append(...cell.childNodes);
  }
  return line;
}

/** Articles have no tables, so a row becomes one line, or the blocks that its cells hold. */
function flattenRow(row: HTMLTableRowElement): void {
  const cells = [...row.cells].filter((cell) => cell.textContent?.trim());
  const parts = cells.some(holdsBlocks)
    ? cells.map((cell) => rename(cell, 'div'))
    : [lineOf(row, cells)];
  row.closest('table')?.before(...parts);
  row.remove();
}

const NUMBERED_MARKER = /^[(（]?[\da-z０-９]+[.)）．]|^[①-⑳]/i;

/** Word copies a list as paragraphs that name their level and start with a typed-out marker. */
function rebuildWordLists(body: HTMLElement): void {
  let openLists: Element[] = [];
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const level = /level(\d)/.exec(paragraph.getAttribute('style') ?? '')?.[1];
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="mso-list"]');
    const tagName = NUMBERED_MARKER.test(marker?.textContent?.trim() ?? '')
      ? 'OL'
      : 'UL';
    marker?.remove();

    if (paragraph.previousElementSibling !== openLists[0]) openLists = [];
    const depth = Math.min(Number(level) - 1, openLists.length);
    if (openLists[depth]?.tagName !== tagName) {
      const list = body.ownerDocument.createElement(tagName);
      if (depth === 0) paragraph.before(list);
      else openLists[depth - 1].lastElementChild?.append(list);
      openLists[depth] = list;
    }
    openLists = openLists.slice(0, depth + 1);
    openLists[depth].append(rename(paragraph, 'li'));
  }
}
