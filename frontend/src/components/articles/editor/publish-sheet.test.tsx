import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { renderScreen } from '../../../../test/render';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import { RequestError } from '../../../services/request-error';
import { publishingOf } from '../../../stores/articles/article-publishing';
import { openDraft } from '../../../stores/articles/open-article-drafts';
import { DateInput } from '../../ui';
import { PublishSheet } from './publish-sheet';

const NO_REPLY = /We couldn’t reach the server/;
const LATER = '2027-02-01T00:00:00.000Z';
const DRAFT = { state: 'draft', publishedAt: null };
const SCHEDULED = { state: 'scheduled', publishedAt: LATER };
const LIVE = { state: 'published', publishedAt: '2027-01-07T00:00:00.000Z' };

/** Opens an article whose next `write` makes `change` and loses its reply. */
async function losing(write, before: object, change: object) {
  let article: any = {
    id: 'a',
    version: 1,
    isLead: false,
    hasChanges: false,
    workingCopy: { title: 'Kyoto', body: '<p>Go.</p>' },
    ...before,
  };
  const network = { staysDown: false, isCut: false };
  jest.spyOn(staffArticles, 'get').mockImplementation(async () => {
    if (network.isCut && network.staysDown) throw new RequestError('network');
    if (article.isGone) throw new RequestError('not_found', 404);
    return article;
  });
  jest.spyOn(staffArticles, write).mockImplementation(async () => {
    article = { ...article, ...change };
    network.isCut = true;
    throw new RequestError('network');
  });
  return { session: await openDraft('a'), network };
}

function OpenSheet({ session }) {
  const state: any = useStore(session.store);
  return <PublishSheet session={session} state={state} onClose={jest.fn()} />;
}

test.each([
  ['publishNow', undefined, 'publish', DRAFT, LIVE],
  [
    'publishChanges',
    undefined,
    'publish',
    { ...LIVE, hasChanges: true },
    { hasChanges: false },
  ],
  ['schedule', LATER, 'publish', DRAFT, SCHEDULED],
  [
    'reschedule',
    LATER,
    'reschedule',
    { ...LIVE, state: 'scheduled' },
    SCHEDULED,
  ],
  ['unpublish', undefined, 'unpublish', LIVE, DRAFT],
  ['pin', true, 'pin', LIVE, { isLead: true }],
  ['remove', undefined, 'remove', LIVE, { isGone: true }],
])(
  'with no reply, %s fails only if it did nothing',
  async (step, value, write, before, change) => {
    const take = async (made: object) =>
      publishingOf((await losing(write, before, made)).session, 0)[step](value);
    await expect(take({})).rejects.toMatchObject({ code: 'network' });
    await expect(take(change)).resolves.toBeUndefined();
  },
);

test('the error of a pin goes when the article turns out to be pinned', async () => {
  const { session, network } = await losing('pin', LIVE, { isLead: true });
  network.staysDown = true;
  renderScreen(<OpenSheet session={session} />);
  fireEvent(await screen.findByRole('switch'), 'valueChange', true);
  await screen.findByText(NO_REPLY);

  network.staysDown = false;
  await act(() => session.autosave());
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(screen.queryByText(NO_REPLY)).toBeNull();
});

test('the chosen time outlives a sign-in', async () => {
  const { session } = await losing('publish', DRAFT, {});
  const { navigation } = renderScreen(<OpenSheet session={session} />, {
    otherRoutes: ['SignIn'],
  });
  const time = () => screen.UNSAFE_getAllByType(DateInput)[1].props;
  act(() => time().onChange('18:30'));
  act(() => navigation.navigate('SignIn'));
  act(() => navigation.goBack());
  expect(time().value).toBe('18:30');
});

test('a time that a colleague has just set is shown before it is replaced', async () => {
  const mine = '2027-02-02T00:00:00.000Z';
  const { session } = await losing('reschedule', SCHEDULED, {});
  const at = (publishedAt) => ({ ...session.state.saved!, publishedAt });
  const theirs = at('2027-03-01T00:00:00.000Z');
  jest.mocked(staffArticles.get).mockResolvedValue(theirs);
  jest.mocked(staffArticles.reschedule).mockResolvedValue(at(mine));
  const { reschedule } = publishingOf(session, 0);

  await expect(reschedule(mine)).rejects.toThrow('changed_meanwhile');
  expect(session.state.saved).toEqual(theirs);
  await reschedule(mine);
  expect(session.state.saved!.publishedAt).toBe(mine);
});
