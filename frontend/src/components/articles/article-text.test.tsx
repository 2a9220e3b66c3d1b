import { act, render, screen } from '@testing-library/react-native';
import { ArticleText } from './article-text';

const mockInjected = [];
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({
        injectJavaScript: (script) => mockInjected.push(script),
      }));
      return <View {...props} />;
    },
  };
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'draws the text and its pictures in a new web view after %s',
  (death) => {
    const view = () => screen.getByTestId('article-text');
    const load = () =>
      act(() =>
        view().props.onMessage({ nativeEvent: { data: '{"kind":"ready"}' } }),
      );
    render(
      <ArticleText
        html="<p>Kept</p>"
        locale="en"
        pictures={{ temple: 'data:image/png;base64,AA==' }}
        onLaidOut={() => {}}
      />,
    );
    load();
    const killed = view();

    act(() => killed.props[death]());
    mockInjected.length = 0;
    load();

    expect(view() === killed).toBe(false);
    expect(view().props.source.html).toContain('<p>Kept</p>');
    expect(mockInjected).toEqual([expect.stringContaining('base64,AA==')]);
  },
);
