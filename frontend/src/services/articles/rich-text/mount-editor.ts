import { Editor } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';
import { withoutEmptyBlocks } from '@travel-booking/contract';

import { ChipNode, PictureNode, RubyNode } from './article-nodes';
import { describeSelection } from './editor-commands';
import type { EditorListeners, EditorSetup } from './editor-protocol';
import { LinkMark } from './link-mark';
import { TABLE_NODES } from './table-nodes';
import { tidyPaste } from './tidy-paste';

/** Starts the text area in a DOM element. Its schema is the server's allow-list. */
export function mountEditor(
  element: HTMLElement,
  setup: EditorSetup,
  listeners: EditorListeners,
): Editor {
  return new Editor({
    element,
    content: setup.body,
    extensions: [
      StarterKit.configure({
        heading: { levels: [2, 3] },
        link: false,
        code: false,
        codeBlock: false,
        horizontalRule: false,
        underline: false,
      }),
      Placeholder.configure({ placeholder: setup.placeholder }),
      LinkMark,
      ChipNode,
      RubyNode,
      ...TABLE_NODES,
      PictureNode.configure(setup.pictureSource),
    ],
    editorProps: {
      attributes: {
        class: 'article-body',
        lang: setup.locale,
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': setup.label,
      },
      transformPastedHTML: tidyPaste,
    },
    onUpdate: ({ editor }) =>
      listeners.onChange(withoutEmptyBlocks(editor.getHTML())),
    // A text that opens with a picture starts with that picture selected.
    onCreate: ({ editor }) => listeners.onSelect(describeSelection(editor)),
    onTransaction: ({ editor }) =>
      listeners.onSelect(describeSelection(editor)),
  });
}
