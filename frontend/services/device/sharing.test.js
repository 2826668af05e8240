import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { useFeedback } from '@/stores/feedback';
import { phone } from '@/testing/phone';
import { clearDocuments, removeDocument } from './documents-kept';
import { openLink } from './links';
import { openFile, printHtml, saveFile } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const pdf = { name: 'a/b#1.pdf', mimeType: 'application/pdf', content: 'x' };

test('a share sheet that never settles keeps nobody waiting, and one that fails says so', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const saving = saveFile(pdf);
  await jest.advanceTimersByTimeAsync(1000);
  await saving;
  expect(shareAsync.mock.lastCall[0]).toMatch(/cache\/handed-over\/a_b_1\.pdf$/);
  shareAsync.mockRejectedValueOnce(new Error('No room'));
  await expect(saveFile(pdf)).rejects.toThrow('No room');
});

test('Android opens a file in its viewer; with none, and on iOS, the share sheet takes it', async () => {
  shareAsync.mockClear();
  await openFile(pdf);
  await openFile({ ...pdf, mimeType: 'application/x-unheard-of' });
  const counts = [phone.intents.length, shareAsync.mock.calls.length];
  expect(counts).toEqual(Platform.OS === 'android' ? [1, 1] : [0, 2]);
});

test.each([
  ['a sign-out', clearDocuments],
  ['the withdrawal of a document', () => removeDocument('key')],
])('%s leaves no copy of an opened file', async (_, clear) => {
  const copies = () => [...phone.files.keys()].filter((uri) => uri.endsWith('.pdf'));
  await openFile(pdf);
  expect(copies()).toHaveLength(1);
  await clear();
  expect(copies()).toEqual([]);
});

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
