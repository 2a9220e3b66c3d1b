import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chipMarkup } from '@travel-booking/contract';
import { openURL } from 'expo-linking';
import { renderScreen } from '../../../test/render';
import { apiClient } from '../../services/api-client';
import { wipeSavedArticles } from '../../services/articles/saved-articles';
import { ArticleScreen } from './article-screen';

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
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('../../services/device/article-files', () =>
  require('../../../test/memory-article-files'),
);
jest.mock('../../services/pictures-service', () => ({
  downloadPicture: async (id) => `data:image/webp;base64,${id}`,
}));

const [KYOTO, HONOLULU, PICTURE] = [1, 2, 3].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);
const ARTICLE = {
  id: 'walks',
  title: '<b>Fish & "chips"</b>',
  locale: 'en',
  hero: null,
  destinationIds: [KYOTO],
  readingMinutes: 2,
  publishedAt: '2027-01-05T15:30:00.000Z',
  body: `<p>${chipMarkup(KYOTO, 'Old name')} ${chipMarkup(HONOLULU, 'Honolulu')}</p><img src="/pictures/${PICTURE}/1280" alt="A gate" />`,
  pictures: [{ id: PICTURE, width: 3, height: 2, placeholder: 'data:,' }],
  chips: [
    {
      destination: { id: KYOTO, name: 'Kyoto', market: 'domestic' },
      lowestPricePerAdult: 24_800,
      cheapest: { type: 'stay_flight', date: '2027-03-09' },
      types: ['stay_flight', 'stay_rail'],
    },
    {
      destination: { id: HONOLULU, name: 'Honolulu', market: 'overseas' },
      lowestPricePerAdult: null,
      types: [],
    },
  ],
  related: [],
  productIds: [],
  translation: null,
};

async function openArticle() {
  const view = renderScreen(<ArticleScreen />, {
    params: { articleId: ARTICLE.id },
    otherRoutes: ['SearchForm'],
  });
  const webView = await screen.findByTestId('article-text');
  const post = (message) =>
    fireEvent(webView, 'message', {
      nativeEvent: { data: JSON.stringify(message) },
    });
  // Lets the picture load and be saved.
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  return { ...view, webView, post };
}

beforeEach(async () => {
  await wipeSavedArticles();
  mockInjected.length = 0;
  jest.spyOn(apiClient, 'post').mockResolvedValue({});
  jest.spyOn(apiClient, 'get').mockImplementation(async (path) => ({
    data: path === '/articles/walks' ? ARTICLE : { items: [] },
  }));
});
afterEach(() => act(() => onlineManager.setOnline(true)));

describe('the reader on a phone', () => {
  it('shows the title as typed, the date in Japan, and chips with today’s names and prices', async () => {
    const { webView } = await openArticle();

    expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
    expect(screen.getByText('Wed 6 Jan 2027 · 2 min read')).toBeOnTheScreen();
    expect(screen.getByText('Kyoto · from ¥24,800')).toBeOnTheScreen();
    expect(webView.props.source.html).toContain('>Kyoto<small> · from ¥24,800');
    expect(webView.props.source.html).toContain('>Honolulu</button>');
  });

  it.each([
    [KYOTO, { market: 'domestic', type: 'stay_flight', date: '2027-03-09' }],
    [HONOLULU, { market: 'overseas' }],
  ])(
    'opens the Search form for a chip tapped in the text',
    async (destinationId, params) => {
      const { post, navigation } = await openArticle();

      post({ kind: 'chip', destinationId });

      expect(navigation.getCurrentRoute()?.name).toBe('SearchForm');
      expect(navigation.getCurrentRoute()?.params).toEqual({
        destinationId,
        ...params,
      });
    },
  );

  it('opens web links outside, ignores other kinds, and never navigates itself', async () => {
    const { post, webView } = await openArticle();
    const mayLoad = (url) =>
      webView.props.onShouldStartLoadWithRequest({ url });

    post({ kind: 'link', href: 'javascript:alert(1)' });
    post({ kind: 'link', href: 'tabiji://account' });
    post({ kind: 'link', href: 'https://example.com/tides' });

    expect(openURL.mock.calls).toEqual([['https://example.com/tides']]);
    expect(mayLoad('https://example.com/tides')).toBe(false);
    expect(mayLoad('about:blank')).toBe(true);
  });

  it('reads offline what was opened before, with its picture and without its prices', async () => {
    const online = await openArticle();
    online.post({ kind: 'ready' });
    await waitFor(() => expect(mockInjected).toHaveLength(1));
    online.unmount();
    onlineManager.setOnline(false);
    jest
      .spyOn(require('../../services/pictures-service'), 'downloadPicture')
      .mockRejectedValue(new Error('offline'));

    const { webView, post } = await openArticle();
    post({ kind: 'ready' });

    expect(webView.props.source.html).toContain('>Kyoto</button>');
    await waitFor(() => expect(mockInjected).toHaveLength(2));
    expect(mockInjected[1]).toContain(`base64,${PICTURE}`);
  });
});
