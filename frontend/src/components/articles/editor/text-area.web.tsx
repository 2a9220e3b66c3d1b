import type { Editor } from '@tiptap/core';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { runCommand } from '../../../services/articles/rich-text/editor-commands';
import { mountEditor } from '../../../services/articles/rich-text/mount-editor';
import {
  ARTICLE_EDITOR_CSS,
  ARTICLE_WEB_FONT_SIZE,
} from '../../../styles/article-css';
import type { TextAreaProps } from './text-area-props';

/** The same Tiptap editor as on a phone, but in the page itself: a frame would need inline scripts. */
export function TextArea({
  setup,
  onChange,
  onSelect,
  ref,
}: TextAreaProps): ReactElement {
  const root = useRef<HTMLDivElement>(null);
  const editor = useRef<Editor>(null);
  const reportChange = useEffectEvent(onChange);
  const reportSelection = useEffectEvent(onSelect);
  const start = useEffectEvent(() =>
    mountEditor(root.current!, setup, {
      onChange: (body) => reportChange(body),
      onSelect: (selection) => reportSelection(selection),
    }),
  );

  useEffect(() => {
    const started = start();
    editor.current = started;
    return () => started.destroy();
  }, []);
  useImperativeHandle(ref, () => ({
    run: (command) => runCommand(editor.current!, command),
  }));

  return (
    <>
      <style>{ARTICLE_EDITOR_CSS}</style>
      <div
        ref={root}
        style={{
          flex: '1 1 0',
          overflowY: 'auto',
          fontSize: ARTICLE_WEB_FONT_SIZE,
        }}
      />
    </>
  );
}
