import type { Ref } from 'react';
import type {
  EditorCommand,
  EditorListeners,
  EditorSetup,
} from '../../../services/articles/rich-text/editor-protocol';

export interface TextAreaHandle {
  run: (command: EditorCommand) => void;
}

/** `setup` is read when the text area starts; give it a new `key` to replace its text. */
export interface TextAreaProps extends EditorListeners {
  setup: EditorSetup;
  ref: Ref<TextAreaHandle>;
}
