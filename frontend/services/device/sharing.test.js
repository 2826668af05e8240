import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { useFeedback } from '@/stores/feedback';
import { openLink } from './links';
import { printHtml } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.useFakeTimers();

test('closing the print window is no failure, but a broken printer is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p></p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printHtml('<p></p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('only web, phone and mail links are opened', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openLink('tel:+74951234567');
  expect(useFeedback.getState().toast).toBeNull();
  await openLink('intent://settings');
  expect(openURL.mock.calls).toEqual([['tel:+74951234567']]);
  expect(useFeedback.getState().toast.tone).toBe('danger');
});
