import type { Editor, Range } from '@tiptap/core';
import { Link } from '@tiptap/extension-link';
import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey, type Transaction } from '@tiptap/pm/state';
import { ARTICLE_LINK } from '@travel-booking/contract';

import {
  findAddresses,
  wholeAddress,
} from '../../../utils/articles/find-addresses';

/** The stretch that has been typed or pasted since addresses were last looked for. */
const UNCHECKED = new PluginKey<Range | null>('unchecked-text');
/** Outlasts the moment in which ProseMirror reads what an input method wrote. */
const AFTER_COMPOSING_MS = 50;

function widened(range: Range | null, from: number, to: number): Range {
  return {
    from: Math.min(from, range?.from ?? from),
    to: Math.max(to, range?.to ?? to),
  };
}

function afterChanges(before: Range | null, tr: Transaction): Range | null {
  let range = before;
  for (const map of tr.mapping.maps) {
    range &&= { from: map.map(range.from, -1), to: map.map(range.to, 1) };
    map.forEach((_oldFrom, _oldTo, from, to) => {
      range = widened(range, from, to);
    });
  }
  return range;
}

/** Makes the links that follow their text agree with it, wherever it was changed. */
function relink(
  tr: Transaction,
  block: Node,
  start: number,
  changed: Range,
): void {
  const { link } = tr.doc.type.schema.marks;
  let touched = changed;
  block.forEach((child, offset) => {
    const [from, to] = [start + offset, start + offset + child.nodeSize];
    const follows = link.isInSet(child.marks)?.attrs.followsText;
    if (!follows || to < changed.from || from > changed.to) return;
    tr.removeMark(from, to, link);
    touched = widened(touched, from, to);
  });
  const text = block.textBetween(0, block.content.size, '', '\ufffc');
  for (const { index, length, reach, href } of findAddresses(text)) {
    const from = start + index;
    if (from + reach < touched.from || from > touched.to) continue;
    let isLinkedByHand = false;
    block.nodesBetween(index, index + length, ({ marks }) => {
      isLinkedByHand ||= link.isInSet(marks)?.attrs.followsText === false;
    });
    if (!isLinkedByHand)
      tr.addMark(from, from + length, link.create({ href, followsText: true }));
  }
}

function addressLinker(editor: Editor): Plugin<Range | null> {
  return new Plugin({
    key: UNCHECKED,
    state: {
      init: (): Range | null => null,
      apply: (tr, range) =>
        tr.getMeta(UNCHECKED) || isHistoryTransaction(tr)
          ? null
          : afterChanges(range, tr),
    },
    appendTransaction: (_transactions, _before, state) => {
      const changed = UNCHECKED.getState(state);
      // Redrawing text that an input method is still converting would end the conversion.
      if (!changed || editor.view.composing) return null;
      const { tr, doc } = state;
      doc.nodesBetween(changed.from, changed.to, (node, position) => {
        if (node.isTextblock) relink(tr, node, position + 1, changed);
      });
      return (tr.doc.eq(doc) ? state.tr : tr).setMeta(UNCHECKED, true);
    },
    props: {
      handleDOMEvents: {
        compositionend: (view) => {
          setTimeout(() => {
            if (!view.isDestroyed) view.dispatch(view.state.tr);
          }, AFTER_COMPOSING_MS);
        },
      },
    },
  });
}

/** Tiptap's own link grows with what is typed after it, and ends an address only at a space. */
export const LinkMark = Link.extend({
  addAttributes: () => ({
    href: { default: null, parseHTML: (link) => link.getAttribute('href') },
    followsText: {
      default: false,
      rendered: false,
      parseHTML: (link) =>
        wholeAddress(link.textContent ?? '') === link.getAttribute('href'),
    },
  }),
  addPasteRules: () => [],
  addProseMirrorPlugins() {
    return [...(this.parent?.() ?? []), addressLinker(this.editor)];
  },
}).configure({
  autolink: false,
  openOnClick: false,
  defaultProtocol: 'https',
  isAllowedUri: (address) => ARTICLE_LINK.test(address),
  shouldAutoLink: (text) => wholeAddress(text) !== undefined,
  HTMLAttributes: { target: null, rel: null },
});
