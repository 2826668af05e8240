import { HOUR_MS } from '@ras/rules/durations';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';
import { signOut, signInWithCode } from '@/services/auth';
import { saveDraft } from '@/services/drafts';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { addAccount, server } from '@/testing/server';

const PHONE = '+79120000001';
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const post = {
  id: 'water',
  kind: 'outage',
  service: 'hot_water',
  title: 'Valve',
  body: 'Call +7 912 345-67-89.',
  urgent: true,
  pinned: true,
  pinnedUntil: null,
  entrances: null,
  publishedAt: inHours(-4),
  startsAt: inHours(-3),
  endsAt: inHours(6),
  updates: [{ at: inHours(-2), text: '', endsAt: inHours(6) }],
  edition: 7,
};

async function settle() {
  for (let turn = 0; turn < 3; turn += 1) await act(() => pass(1000));
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function start(role, initialUrl, { items = [post], editions = { water: 7 } } = {}) {
  jest.useFakeTimers();
  server.routes['GET /news'] = () => ({ items, next: null });
  server.routes['GET /news/unread'] = () => ({ editions });
  addAccount(PHONE).user.role = role;
  await signInWithCode(PHONE, '000000');
  // As at a cold start, the session is still to be read from the keychain.
  useSession.setState(useSession.getInitialState());
  renderRouter('./app', { initialUrl });
  await settle();
}

afterEach(() => act(signOut));

test('on a phone, the outage on Home opens its post, marks it read and dials its number', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  server.routes['POST /news/water/read'] = jest.fn();
  await start('resident', '/');

  await press('button', 'No hot water');
  expect(server.routes['POST /news/water/read'].mock.calls).toMatchObject([[{ body: { edition: 7 } }]]);
  await press('link', '+7 912 345-67-89');
  expect(openURL).toHaveBeenCalledWith('tel:+79123456789');
});

test('the manager is not asked to call anyone about an outage that is over', async () => {
  const reach = (fields) => ({
    post: { ...post, textUnread: true, version: 'a', apartmentList: null, ...fields },
    apartments: 2,
    readIn: 0,
    unread: [],
    texts: { isSetUp: false },
  });
  server.routes['GET /news/water/reach'] = () => reach();
  await start('manager', '/staff/news/water');
  expect(screen.getByText(/not set up/)).toBeTruthy();
  server.routes['GET /news/water/reach'] = () => reach({ restoredAt: inHours(-1) });
  await act(() => pass(20_000));
  await settle();
  expect(screen.queryByText(/not set up/)).toBeNull();
});

test('on a phone, the manager shares a post as text with its link, and previews an edit', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const managed = { ...post, version: 'a', apartmentList: null };
  const texts = { isSetUp: true, sent: 1, failed: 1, failedPhones: ['+79120000002'] };
  server.routes['GET /news/water/reach'] = () => ({
    post: managed,
    apartments: 2,
    readIn: 1,
    unread: [],
    texts,
  });
  await start('manager', '/staff/news/water');
  expect(screen.getByText('Texts that could not be sent: 1')).toBeTruthy();
  expect(screen.getByText(/912.000-00-02/)).toBeTruthy();

  await press('button', 'Share as text');
  expect(share.mock.calls[0][0].message).toMatch(/^Valve\n[^]*\nhttps:\/\/dom\.example\/app\/news\/water$/);

  await press('button', 'Edit');
  await press('button', 'Preview');
  expect(screen.getByText('Nobody is notified')).toBeTruthy();
});

test('a post from before the link has no dot, and opening it still tells the server', async () => {
  server.routes['POST /news/water/read'] = jest.fn();
  await start('resident', '/news/water', { editions: {} });
  expect(server.routes['POST /news/water/read']).toHaveBeenCalledTimes(1);
});

test('a kind or a service that the app does not know is drawn in neutral words', async () => {
  const items = [
    { ...post, service: 'internet' },
    { ...post, id: 'poll', kind: 'poll', title: 'Vote', updates: [] },
  ];
  await start('resident', '/', { items });
  expect(screen.getByText('An outage is under way')).toBeTruthy();
  act(() => router.push('/news/poll'));
  await settle();
  expect(screen.getByRole('heading', { name: 'Other' })).toBeTruthy();
});

test('a first-release draft with an impossible year opens in the editor', async () => {
  await start('manager', '/staff/news');
  const draft = {
    kind: 'outage',
    title: 'Old',
    clientId: 'a',
    startsAt: { date: '20277-01-20', time: '09:00' },
  };
  await act(() => saveDraft(useSession.getState().userId, 'post:new', draft));
  await press('button', 'Continue the draft');
  await press('button', 'Preview');
  expect(screen.getByText('Check the year.')).toBeTruthy();
});
