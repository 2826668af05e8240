import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { addAccount, server } from '@/testing/server';

const PHONE = '+79120000001';

const pass = () => act(() => jest.advanceTimersByTimeAsync(2000));

test('on a phone, the number and the code lead to Home, and a refused token leads back', async () => {
  addAccount(PHONE);
  renderRouter('./app');
  await pass();

  fireEvent.changeText(screen.getByLabelText('Phone number'), '8 912 000-00-01');
  fireEvent(screen.getByLabelText('Phone number'), 'submitEditing');
  await pass();
  fireEvent.changeText(screen.getByLabelText('Code from the text message'), '000000');
  await pass();
  expect(screen.getByRole('heading', { name: 'Apartment 1' })).toBeTruthy();
  expect(screen.getAllByRole('tab')).toHaveLength(4);

  act(() => server.sockets.forEach((socket) => socket.drop(4401)));
  await pass();
  expect(screen.getByLabelText('Phone number')).toBeTruthy();
});
