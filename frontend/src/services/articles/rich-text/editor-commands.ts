import type { ChainedCommands, Editor, Range } from '@tiptap/core';

import {
  findMentions,
  type NamedPlace,
} from '../../../utils/articles/place-mentions';
import {
  FORMATS,
  type BodyPicture,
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

export function describeSelection(editor: Editor): EditorSelection {
  return {
    formats: FORMATS.filter((format) => FORMAT_RULES[format].isOn(editor)),
    link: editor.getAttributes('link').href ?? null,
    picture: editor.isActive('picture')
      ? (editor.getAttributes('picture') as BodyPicture)
      : null,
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

function withLink(
  editor: Editor,
  chain: ChainedCommands,
  href: string | null,
): ChainedCommands {
  if (href === null) return chain.extendMarkRange('link').unsetLink();
  if (!editor.state.selection.empty || editor.isActive('link'))
    return chain.extendMarkRange('link').setLink({ href });
  return chain.insertContent({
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
    case 'insertChip': {
      const chip = { type: 'chip', attrs: command.chip };
      // A selected picture would otherwise be replaced by the chip.
      return editor.isActive('picture')
        ? chain.createParagraphNear().insertContent(chip)
        : chain.insertContent(chip);
    }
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
        : chain.insertContent([
            { type: 'picture', attrs: command.picture },
            { type: 'paragraph' },
          ]);
    case 'removePicture':
      return chain.deleteSelection();
  }
}

export function runCommand(editor: Editor, command: EditorCommand): void {
  chainFor(editor, command).run();
}
