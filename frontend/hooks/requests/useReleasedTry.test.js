import { act, renderHook } from '@testing-library/react-native';
import { signInWithCode, signOut } from '@/services/auth';
import { pass } from '@/testing/app';
import { phone } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';
import { useRequestForm } from './useRequestForm';

const PHONE = '+79120000001';
const DRAFT = { category: 'plumbing', description: 'Течёт кран ', photos: ['a.jpg'], slot: { id: null } };
const TRY = { clientId: 'old', keys: { 'a.jpg': 'uploaded' } };

/** Opens the form as the first release left it, after a try that was stored but never answered. */
async function sendAfterUpgrade(edit) {
  jest.useFakeTimers();
  const { user } = addAccount(PHONE);
  phone.storage.set(`draft:${user.id}:request:flat-1`, JSON.stringify(DRAFT));
  phone.storage.set(`draft:${user.id}:request-attempt:flat-1`, JSON.stringify(TRY));
  const sent = [];
  server.routes['POST /attempts/close'] = () => ({ stored: true });
  server.routes['POST /requests'] = ({ body }) => {
    sent.push([body.clientId, ...body.photoKeys]);
    return { id: 'r1', apartmentId: 'flat-1' };
  };
  await signInWithCode(PHONE, '000000');
  const onSaved = jest.fn();
  const { result } = renderHook(() => useRequestForm({ apartmentId: 'flat-1' }, onSaved));
  if (edit) await act(() => result.current.change(edit));
  await act(() => Promise.all([result.current.submitForm(), pass()]));
  return { sent, onSaved, form: result.current };
}

afterEach(() => act(signOut));

test('a try that the first release left unanswered is repeated under its own id', async () => {
  const { sent, onSaved } = await sendAfterUpgrade();
  expect([sent, onSaved.mock.calls.length]).toEqual([[['old', 'uploaded']], 1]);
  expect([...phone.storage.keys()].filter((key) => key.startsWith('draft:'))).toEqual([]);
});

test('if that form is edited first, the user sees what was stored and chooses', async () => {
  const { sent, onSaved, form } = await sendAfterUpgrade({ description: 'Уже не течёт' });
  expect([sent, onSaved.mock.calls.length]).toEqual([[['old', 'uploaded']], 0]);
  expect(form.storedEarlier.lines).toContain('Течёт кран');
});
