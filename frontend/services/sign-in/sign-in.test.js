import { launch, pass, signIn } from '@/testing/app';
import { phone } from '@/testing/phone';
import { server } from '@/testing/server';

const ANNA = '+79120000001';
const BORIS = '+79120000002';

const attemptOf = () => require('@/stores/sign-in').useSignInAttempt.getState();
const sendCode = () => require('@/services/sign-in').sendCode(ANNA);

beforeEach(() => jest.useFakeTimers());

test('a sign-out that the server missed reaches it after a restart, and leaves the next user alone', async () => {
  let app = await launch();
  await signIn(app, ANNA);
  const { token } = app.useSession.getState();
  server.routes['POST /auth/sign-out'] = () => Promise.reject({ status: 503, code: 'unavailable' });
  await app.signOut();
  await signIn(app, BORIS);
  expect(JSON.stringify([...phone.keychain])).toContain(token);
  expect(JSON.stringify([...phone.storage])).not.toContain(token);

  const revoke = jest.fn(() => Promise.reject({ status: 401, code: 'unauthorized' }));
  server.routes['POST /auth/sign-out'] = revoke;
  app = await launch();
  await pass();
  expect(revoke).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([...phone.keychain])).not.toContain(token);
  expect(app.useSession.getState().status).toBe('signedIn');
});

test('a text that may still arrive leads on to its code, which a restart forgets only once it has expired', async () => {
  await launch();
  const failWith = (mayArrive) => {
    server.routes['POST /auth/code'] = () => Promise.reject({ status: 503, code: 'sms_failed', mayArrive });
  };
  failWith(false);
  await expect(sendCode()).rejects.toMatchObject({ code: 'sms_failed' });
  failWith(true);
  expect(await sendCode()).toBe('doubtful');

  await pass(60_000);
  await launch();
  expect(attemptOf()).toMatchObject({ phone: ANNA, text: 'doubtful' });
  await pass(5 * 60_000);
  await launch();
  expect(attemptOf().phone).toBeNull();
  expect(JSON.stringify([...phone.storage])).not.toContain(ANNA);
});

test('a deletion whose answer is lost still ends as one, with nothing left on the phone', async () => {
  const app = await launch();
  const { user } = await signIn(app, ANNA);
  await require('@/services/drafts').saveDraft(user.id, 'chat', { text: 'Привет' });
  server.routes['DELETE /me'] = () => server.tokens.clear();
  server.answersToLose = 1;
  await app.deleteAccount();
  expect(app.useSession.getState().status).toBe('signedOut');
  expect([...phone.storage.keys()].filter((key) => key.startsWith('draft:'))).toEqual([]);
});

test('a deletion that ends the session before it is answered is no failure, and leaves nothing', async () => {
  const app = await launch();
  const { user } = await signIn(app, ANNA);
  await require('@/services/drafts').saveDraft(user.id, 'chat', { text: 'Привет' });
  server.routes['DELETE /me'] = () => {
    server.tokens.clear();
    server.sockets.forEach((socket) => socket.drop(4401));
  };
  await app.deleteAccount();
  expect(app.useSession.getState().status).toBe('signedOut');
  expect([...phone.storage.keys()].filter((key) => key.startsWith('draft:'))).toEqual([]);
});
