import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import {
  READER_SCRIPT,
  type ReaderMessage,
  readerPage,
  showPictureScript,
} from '../../services/articles/reader-page';
import { ARTICLE_FONT_SIZE } from '../../styles/article-css';
import type { ArticleTextProps } from './article-text-props';

/** A web view as tall as its text, so that the article scrolls as one page. */
export function ArticleText({
  html,
  locale,
  pictures,
  onChip,
  onLink,
  onLaidOut,
}: ArticleTextProps): ReactElement {
  const webView = useRef<WebView>(null);
  const { fontScale, height: screenHeight } = useWindowDimensions();
  const [height, setHeight] = useState(screenHeight);
  const [loads, setLoads] = useState(0);
  const [crashes, setCrashes] = useState(0);
  const shownPictures = useRef(new Set<string>());
  const source = useMemo(
    () => ({ html: readerPage(html, locale, ARTICLE_FONT_SIZE * fontScale) }),
    [html, locale, fontScale],
  );

  useEffect(() => {
    if (loads === 0) return;
    for (const [id, dataUri] of Object.entries(pictures)) {
      if (!dataUri || shownPictures.current.has(id)) continue;
      shownPictures.current.add(id);
      webView.current?.injectJavaScript(showPictureScript(id, dataUri));
    }
  }, [loads, pictures]);

  const receive = ({ nativeEvent }: WebViewMessageEvent): void => {
    const message: ReaderMessage = JSON.parse(nativeEvent.data);
    switch (message.kind) {
      case 'ready':
        shownPictures.current.clear();
        setLoads((count) => count + 1);
        return onLaidOut();
      case 'height':
        return setHeight(message.height);
      case 'chip':
        return onChip(message.destinationId);
      case 'link':
        return onLink(message.href);
    }
  };
  // The system may end a web view's process to free memory, which leaves it blank.
  const restart = (): void => setCrashes((count) => count + 1);

  return (
    <View style={{ height }}>
      <WebView
        key={crashes}
        ref={webView}
        testID="article-text"
        source={source}
        injectedJavaScript={READER_SCRIPT}
        onMessage={receive}
        // An address outside this list would be opened by the library, unchecked.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        textZoom={100}
        scrollEnabled={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
