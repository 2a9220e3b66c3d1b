import type { Attribute, Attributes, Extensions } from '@tiptap/core';
import {
  Table,
  TableCell,
  TableHeader,
  TableRow,
} from '@tiptap/extension-table';

const MAX_SPAN = 999;

function span(name: 'colspan' | 'rowspan'): Attribute {
  return {
    default: 1,
    parseHTML: (cell) => {
      const given = parseInt(cell.getAttribute(name) ?? '', 10);
      return given > 1 ? Math.min(given, MAX_SPAN) : 1;
    },
    renderHTML: (given) => (given[name] > 1 ? { [name]: given[name] } : null),
  };
}

const PLAIN_CELL = {
  content: 'paragraph+',
  addAttributes: (): Attributes => ({
    colspan: span('colspan'),
    rowspan: span('rowspan'),
    colwidth: { default: null, rendered: false, parseHTML: () => null },
  }),
};

/** Rows of text, for fares and timetables. Widths and alignment are the typesetter's. */
export const TABLE_NODES: Extensions = [
  Table.extend({
    renderHTML: () => ['table', ['tbody', 0]],
    addNodeView: () => null,
  }),
  TableRow,
  TableHeader.extend(PLAIN_CELL),
  TableCell.extend(PLAIN_CELL),
];
