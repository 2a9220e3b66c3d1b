import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextArea } from './text-area';

const mockPosted = [];
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({
        postMessage: (json) => mockPosted.push(JSON.parse(json).payload),
        injectJavaScript: () => {},
        requestFocus: () => {},
      }));
      return <View {...props} />;
    },
  };
});
jest.mock(
  '../../../../editor-page/page-html',
  () => ({ editorPage: '<p>Our page</p>' }),
  { virtual: true },
);

it('gives tentap our page, the latest text on each load, and commands', () => {
  jest.useFakeTimers();
  const ref = createRef();
  const onChange = jest.fn();
  const area = (body) => (
    <TextArea
      ref={ref}
      setup={{ body }}
      onChange={onChange}
      onSelect={() => {}}
    />
  );
  const page = () =>
    screen.getByTestId('article-text-area', { includeHiddenElements: true })
      .props;
  render(area('<p>One</p>'));

  act(() => page().onLoad());
  const data = JSON.stringify({
    type: 'article-change',
    payload: '<p>Two</p>',
  });
  page().onMessage({ nativeEvent: { data } });
  screen.rerender(area('<p>Two</p>'));
  act(() => page().onLoad());
  ref.current.run({ kind: 'undo' });

  expect(page().source.html).toBe('<p>Our page</p>');
  expect(onChange).toHaveBeenCalledWith('<p>Two</p>');
  expect(
    mockPosted.filter(({ type }) => type.startsWith('article')),
  ).toMatchObject([
    { type: 'article-setup', payload: { body: '<p>One</p>' } },
    { type: 'article-setup', payload: { body: '<p>Two</p>' } },
    { type: 'article-command', payload: { kind: 'undo' } },
  ]);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'starts a new web view with the latest text after %s',
  (death) => {
    jest.useFakeTimers();
    const view = () =>
      screen.getByTestId('article-text-area', { includeHiddenElements: true });
    render(<TextArea ref={createRef()} setup={{ body: '<p>Kept</p>' }} />);
    act(() => view().props.onLoad());
    const killed = view();

    act(() => killed.props[death]());
    mockPosted.length = 0;

    expect(view() === killed).toBe(false);
    act(() => view().props.onLoad());
    expect(mockPosted).toContainEqual({
      type: 'article-setup',
      payload: expect.objectContaining({ body: '<p>Kept</p>' }),
    });
  },
);
