import { keepDocument, listDocuments } from '../device/documents-kept';
import { openFile } from '../device/sharing';
import { http } from '../http';
import { openDocument } from './documents';

jest.mock('../device/sharing', () => ({ openFile: jest.fn() }));
jest.useFakeTimers();

const bytes = 10 * 1024 * 1024;
const open = (key) => openDocument({ key, name: `${key}.pdf`, bytes });
const keptKeys = async () => (await listDocuments()).map(({ key }) => key).sort();

test('opened documents are kept up to 50 MB, the oldest going first, and a cut copy is fetched again', async () => {
  const get = jest.spyOn(http, 'get').mockResolvedValue({ data: new ArrayBuffer(bytes) });
  await keepDocument('a', new Uint8Array(5));
  for (const key of 'abcdef') {
    jest.advanceTimersByTime(1000);
    await open(key);
  }
  expect([get.mock.calls.length, await keptKeys()]).toEqual([6, [...'bcdef']]);

  get.mockRejectedValue(new Error('offline'));
  await open('b');
  expect(openFile.mock.lastCall[0].content.length).toBe(bytes);
  await expect(open('a')).rejects.toThrow('offline');
});
