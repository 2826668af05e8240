import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { signOut, signInWithCode } from '@/services/auth';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { phone, tapNotification } from '@/testing/phone';
import { addAccount } from '@/testing/server';

const ANNA = '+79120000001';
const BORIS = '+79120000002';

function tapOneFor({ user }) {
  phone.tray.set('meters', { identifier: 'meters', content: { data: { url: '/meters', userId: user.id } } });
  tapNotification('meters');
}

async function settle() {
  for (let turn = 0; turn < 5; turn += 1) await act(() => pass(1000));
}

/** The real screens, started with the session still to be read from the keychain. */
async function coldStart() {
  useSession.setState(useSession.getInitialState());
  renderRouter('./app');
  await settle();
}

let anna;

beforeEach(async () => {
  jest.useFakeTimers();
  anna = addAccount(ANNA);
  addAccount(BORIS);
  await signInWithCode(ANNA, '000000');
});

afterEach(() => act(signOut));

test('a tap that starts the app opens its screen, once', async () => {
  tapOneFor(anna);
  await coldStart();
  expect(screen).toHavePathname('/meters');
  expect(phone.lastTap).toBeNull();
});

test.each([
  [ANNA, '/meters'],
  [BORIS, '/'],
])('a tap while signed out waits, and when %s signs in leads to %s', async (phoneNumber, path) => {
  await signOut();
  tapOneFor(anna);
  await coldStart();
  expect(screen).toHavePathname('/phone');
  await act(() => signInWithCode(phoneNumber, '000000'));
  await settle();
  expect(screen).toHavePathname(path);
});

test('permission is asked for after sign-in, and only once', async () => {
  phone.notificationPermission.answer = 'denied';
  await coldStart();
  expect(phone.notificationPermission.status).toBe('denied');
  screen.unmount();

  // Android lets an app ask again after the first refusal.
  Object.assign(phone.notificationPermission, { canAskAgain: true, answer: 'granted' });
  await coldStart();
  expect(phone.notificationPermission.status).toBe('denied');
});
