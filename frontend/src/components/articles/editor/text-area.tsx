import {
  BridgeExtension,
  CoreBridge,
  RichText,
  useEditorBridge,
} from '@10play/tentap-editor';
import { type ReactElement, useImperativeHandle, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';
import { editorPage } from '../../../../editor-page/page-html';
import type {
  MessageFromPage,
  MessageToPage,
} from '../../../services/articles/rich-text/editor-protocol';
import {
  ARTICLE_EDITOR_CSS,
  ARTICLE_FONT_SIZE,
} from '../../../styles/article-css';
import type { TextAreaProps } from './text-area-props';

interface PageSender {
  sendToPage: (message: MessageToPage) => void;
}

const BRIDGES = [
  CoreBridge,
  new BridgeExtension<object, PageSender, MessageToPage>({
    forceName: 'article',
    extendEditorInstance: (sendToPage) => ({ sendToPage }),
  }),
];

/** Tentap around our own page, which adds chips and captioned pictures to what it can edit. */
export function TextArea({
  setup,
  onChange,
  onSelect,
  ref,
}: TextAreaProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [crashes, setCrashes] = useState(0);
  const editor = useEditorBridge({
    customSource: editorPage,
    bridgeExtensions: BRIDGES,
  });
  const { sendToPage } = editor as unknown as PageSender;
  useImperativeHandle(ref, () => ({
    run: (payload) => {
      // Android raises the keyboard only for a web view that has the focus.
      editor.webviewRef.current?.requestFocus();
      sendToPage({ type: 'article-command', payload });
    },
  }));

  const receive = ({ nativeEvent }: WebViewMessageEvent): void => {
    const { type, payload }: MessageFromPage = JSON.parse(nativeEvent.data);
    if (type === 'article-change') onChange(payload);
    if (type === 'article-select') onSelect(payload);
  };

  // The page may load more than once (tentap reloads it on iOS), and gets the latest text each time.
  const start = (): void =>
    sendToPage({
      type: 'article-setup',
      payload: {
        ...setup,
        css: `body { font-size: ${ARTICLE_FONT_SIZE * fontScale}px; }${ARTICLE_EDITOR_CSS}`,
      },
    });

  // The system may end a web view's process to free memory. Android can't use that view again, and reloading a page that has no address leaves it blank.
  const restart = (): void => setCrashes((count) => count + 1);

  return (
    <RichText
      key={crashes}
      editor={editor}
      testID="article-text-area"
      onLoad={start}
      onMessage={receive}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      textZoom={100}
    />
  );
}
