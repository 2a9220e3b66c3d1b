import type { ChainedCommands, Editor, JSONContent, Range } from '@tiptap/core';

import {
  findMentions,
  type NamedPlace,
} from '../../../utils/articles/place-mentions';
import {
  FORMATS,
  type BodyPicture,
  type BodyRuby,
  type EditorCommand,
  type EditorSelection,
  type Format,
} from './editor-protocol';

interface FormatRule {
  isOn: (editor: Editor) => boolean;
  toggle: (chain: ChainedCommands) => ChainedCommands;
}

const FORMAT_RULES: Record<Format, FormatRule> = {
  heading: {
    isOn: (editor) => editor.isActive('heading', { level: 2 }),
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  subheading: {
    isOn: (editor) => editor.isActive('heading', { level: 3 }),
    toggle: (chain) => chain.toggleHeading({ level: 3 }),
  },
  bold: {
    isOn: (editor) => editor.isActive('bold'),
    toggle: (chain) => chain.toggleBold(),
  },
  italic: {
    isOn: (editor) => editor.isActive('italic'),
    toggle: (chain) => chain.toggleItalic(),
  },
  strike: {
    isOn: (editor) => editor.isActive('strike'),
    toggle: (chain) => chain.toggleStrike(),
  },
  bulletList: {
    isOn: (editor) => editor.isActive('bulletList'),
    toggle: (chain) => chain.toggleBulletList(),
  },
  orderedList: {
    isOn: (editor) => editor.isActive('orderedList'),
    toggle: (chain) => chain.toggleOrderedList(),
  },
  quote: {
    isOn: (editor) => editor.isActive('blockquote'),
    toggle: (chain) => chain.toggleBlockquote(),
  },
};

function selectedRuby(editor: Editor): BodyRuby {
  if (editor.isActive('ruby')) return editor.getAttributes('ruby') as BodyRuby;
  const { $from, $to, from, to } = editor.state.selection;
  const word = $from.sameParent($to)
    ? editor.state.doc.textBetween(from, to)
    : '';
  return { word, reading: '' };
}

export function describeSelection(editor: Editor): EditorSelection {
  return {
    formats: FORMATS.filter((format) => FORMAT_RULES[format].isOn(editor)),
    link: editor.getAttributes('link').href ?? null,
    picture: editor.isActive('picture')
      ? (editor.getAttributes('picture') as BodyPicture)
      : null,
    ruby: selectedRuby(editor),
    isInTable: editor.isActive('table'),
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
  };
}

/** The first place in running text (not a heading or a link) that names the destination. */
function firstMention(
  editor: Editor,
  destinationId: string,
  places: NamedPlace[],
): Range | undefined {
  let found: Range | undefined;
  editor.state.doc.descendants((node, position) => {
    if (found || node.type.name === 'heading') return false;
    if (node.marks.some((mark) => mark.type.name === 'link')) return false;
    const mention = findMentions(node.text ?? '', places).find(
      ({ placeId }) => placeId === destinationId,
    );
    if (mention) {
      const from = position + mention.index;
      found = { from, to: from + mention.length };
    }
    return true;
  });
  return found;
}

/** A selected picture would otherwise be replaced. */
function insertInline(
  editor: Editor,
  chain: ChainedCommands,
  content: JSONContent,
): ChainedCommands {
  return (
    editor.isActive('picture') ? chain.createParagraphNear() : chain
  ).insertContent(content);
}

/** A cell holds only text, so a block goes after the table instead of cutting it in two. */
function insertBlock(
  editor: Editor,
  chain: ChainedCommands,
  block: JSONContent,
): ChainedCommands {
  const content = [block, { type: 'paragraph' }];
  return editor.isActive('table')
    ? chain.insertContentAt(editor.state.selection.$to.after(1), content)
    : chain.insertContent(content);
}

function withLink(
  editor: Editor,
  chain: ChainedCommands,
  href: string | null,
): ChainedCommands {
  if (href === null) return chain.extendMarkRange('link').unsetLink();
  const hasWords = !editor.state.selection.empty && !editor.isActive('picture');
  if (hasWords || editor.isActive('link'))
    return chain
      .extendMarkRange('link')
      .setMark('link', { href, followsText: false })
      .command(({ tr, commands }) =>
        commands.setTextSelection(tr.selection.to),
      );
  return insertInline(editor, chain, {
    type: 'text',
    text: href.replace(/^(mailto|tel):/, ''),
    marks: [{ type: 'link', attrs: { href } }],
  });
}

function chainFor(editor: Editor, command: EditorCommand): ChainedCommands {
  const chain = editor.chain().focus();
  switch (command.kind) {
    case 'toggle':
      return FORMAT_RULES[command.format].toggle(chain);
    case 'undo':
      return chain.undo();
    case 'redo':
      return chain.redo();
    case 'link':
      return withLink(editor, chain, command.href);
    case 'setRuby': {
      const { ruby } = command;
      return insertInline(
        editor,
        chain,
        ruby.reading
          ? { type: 'ruby', attrs: ruby }
          : { type: 'text', text: ruby.word },
      );
    }
    case 'insertTable':
      // What is selected would otherwise be replaced.
      return (
        editor.isActive('picture')
          ? chain.createParagraphNear()
          : chain.setTextSelection(editor.state.selection.to)
      ).insertTable({ rows: 3, cols: 2, withHeaderRow: true });
    case 'editTable':
      return chain[command.edit]();
    case 'insertChip':
      return insertInline(editor, chain, { type: 'chip', attrs: command.chip });
    case 'chipFirstMention': {
      const { chip, places } = command;
      const range = firstMention(editor, chip.destinationId, places);
      if (!range) return editor.chain();
      return editor
        .chain()
        .insertContentAt(
          range,
          { type: 'chip', attrs: chip },
          { updateSelection: false },
        );
    }
    case 'setPicture':
      return editor.isActive('picture')
        ? chain.updateAttributes('picture', command.picture)
        : insertBlock(editor, chain, {
            type: 'picture',
            attrs: command.picture,
          });
    case 'removePicture':
      return chain.deleteSelection();
  }
}

export function runCommand(editor: Editor, command: EditorCommand): void {
  chainFor(editor, command).run();
}
