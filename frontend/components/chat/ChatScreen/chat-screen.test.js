import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { signOut, signInWithCode } from '@/services/auth';
import { showMessage } from '@/services/chat/threads';
import i18n from '@/services/i18n';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { setAppState } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';

const PHONE = '+79120000001';
const ANSWER = {
  id: 'm1',
  ordinal: 1,
  apartmentId: 'flat-1',
  senderId: 'dispatcher',
  fromStaff: true,
  text: 'Уже идём',
  sentAt: '2027-01-20T09:00:00.000Z',
};

async function settle() {
  for (let turn = 0; turn < 5; turn += 1) await act(() => pass(1000));
}

afterEach(() => act(signOut));

test('a thread left open in the background is read only on return, and an offline reply is queued', async () => {
  jest.useFakeTimers();
  addAccount(PHONE, { chats: [{ apartmentId: 'flat-1', unread: 1 }] });
  server.routes['GET /apartments/flat-1/messages'] = () => ({ items: [], next: null });
  await signInWithCode(PHONE, '000000');
  useSession.setState(useSession.getInitialState());
  renderRouter('./app', { initialUrl: '/chat' });
  await settle();

  act(() => setAppState('background'));
  act(() => showMessage(ANSWER));
  await settle();
  expect(screen.getByText(ANSWER.text)).toBeTruthy();
  expect(server.requests).not.toContain('POST /messages/m1/read');
  act(() => setAppState('active'));
  await settle();
  expect(server.requests).toContain('POST /messages/m1/read');

  server.online = false;
  act(() => server.sockets.forEach((socket) => socket.drop(1006)));
  fireEvent.changeText(screen.getByLabelText(i18n.t('chat:message')), 'Спасибо');
  fireEvent.press(screen.getByLabelText(i18n.t('send')));
  await settle();
  expect(screen.getByText(i18n.t('chat:states.queued'))).toBeTruthy();
  expect(screen.getByLabelText(i18n.t('chat:message')).props.value).toBe('');
});
