import { Editor } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';
import { ARTICLE_LINK } from '@travel-booking/contract';

import { ChipNode, PictureNode } from './article-nodes';
import { describeSelection } from './editor-commands';
import type { EditorListeners, EditorSetup } from './editor-protocol';
import { tidyPaste } from './tidy-paste';

const EMPTY_PARAGRAPH = /<p><\/p>/g;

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
        link: {
          openOnClick: false,
          defaultProtocol: 'https',
          isAllowedUri: (address) => ARTICLE_LINK.test(address),
          HTMLAttributes: { target: null, rel: null },
        },
        code: false,
        codeBlock: false,
        horizontalRule: false,
        strike: false,
        underline: false,
      }),
      Placeholder.configure({ placeholder: setup.placeholder }),
      ChipNode,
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
    // Spacing is the typesetter's job, so blank lines are not part of the article.
    onUpdate: ({ editor }) =>
      listeners.onChange(editor.getHTML().replace(EMPTY_PARAGRAPH, '')),
    // A text that opens with a picture starts with that picture selected.
    onCreate: ({ editor }) => listeners.onSelect(describeSelection(editor)),
    onTransaction: ({ editor }) =>
      listeners.onSelect(describeSelection(editor)),
  });
}
