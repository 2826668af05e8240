import { HOUR_MS } from '@ras/rules/durations';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { signOut, signInWithCode } from '@/services/auth';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { folderUri, phone } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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

async function start(role, initialUrl) {
  jest.useFakeTimers();
  server.routes['GET /news'] = () => ({ items: [post], next: null });
  server.routes['GET /news/unread'] = () => ({ editions: { water: 7 } });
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

  await press('button', /No hot water until/);
  expect(server.routes['POST /news/water/read'].mock.calls).toMatchObject([[{ body: { edition: 7 } }]]);
  await press('link', '+7 912 345-67-89');
  expect(openURL).toHaveBeenCalledWith('tel:+79123456789');
});

test('on a phone, the manager shares the lobby notice as a PDF and previews an edit', async () => {
  const uri = `${folderUri('cache')}/Print/random.pdf`;
  phone.files.set(uri, 900);
  printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
  server.routes['GET /news/water/reach'] = () => ({ post, apartments: 2, readIn: 1, unread: [], texts: {} });
  await start('manager', '/staff/news/water');

  await press('button', 'Share the notice');
  expect(printToFileAsync.mock.calls[0][0].html).toContain('<h1>Valve</h1>');
  const [shared, { mimeType }] = shareAsync.mock.calls[0];
  expect([phone.files.get(shared), mimeType]).toEqual([900, 'application/pdf']);

  await press('button', 'Edit');
  await press('button', 'Preview');
  expect(screen.getByText('Nobody is notified')).toBeTruthy();
});
