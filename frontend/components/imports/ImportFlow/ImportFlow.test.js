import { LIMITS } from '@ras/rules/limits';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { renderRouter } from 'expo-router/testing-library';
import { signOut, signInWithCode } from '@/services/auth';
import { chooseLanguage, startLanguage } from '@/services/i18n';
import { setOnline } from '@/stores/connection';
import { useFeedback } from '@/stores/feedback';
import { pass } from '@/testing/app';
import { folderUri, phone } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';
import ImportFlow from './index';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const REPORT = {
  imported: 2,
  replaced: 0,
  newApartments: 2,
  version: 'seen',
  layout: { columns: [] },
  warnings: [],
  errorGroups: [],
  changeGroups: [],
  noteGroups: [],
};

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => pass(700));
}

// Android gives no `mimeType` for a file whose provider names none.
async function choose(size) {
  const uri = `${folderUri('cache')}/register.csv`;
  phone.files.set(uri, size);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'register.csv', size }] });
  await press('Choose a file');
}

let sent;

beforeEach(async () => {
  jest.useFakeTimers();
  await Promise.all([startLanguage().then(() => chooseLanguage('en')), pass(100)]);
  addAccount('+79120000001');
  await signInWithCode('+79120000001', '000000');
  sent = [];
  server.routes['POST /imports/register'] = ({ params, body }) => {
    sent.push({ name: body.name, ...params });
    return REPORT;
  };
  renderRouter({ index: () => <ImportFlow kind="register" /> });
  await act(() => pass(100));
});

afterEach(() => act(signOut));

test('a picked file is previewed, survives a cancelled second pick, and is sent again to confirm', async () => {
  await choose(300);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose another file');
  await press('Import 2 apartments');

  expect(screen.getByText('The register is imported')).toBeOnTheScreen();
  expect(sent).toEqual([
    { name: 'register.csv', dryRun: true },
    { name: 'register.csv', version: 'seen', clientId: expect.any(String) },
  ]);
});

test('after a lost answer the screen does not say that nothing is stored, and a retry clears the failure', async () => {
  await choose(300);
  server.answersToLose = 1;
  await press('Import 2 apartments');
  expect(screen.getByText('The import was not confirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is stored yet.')).toBeNull();

  act(() => setOnline(true));
  await press('Import 2 apartments');
  expect(screen.getByText('The register is imported')).toBeOnTheScreen();
  expect(useFeedback.getState().toast).toBeNull();
});

test('a file over the limit is refused without being sent', async () => {
  await choose(LIMITS.importBytes + 1);
  expect(screen.getByText(/The file is over 10 MB/)).toBeOnTheScreen();
  expect(sent).toEqual([]);
});

test('a file whose every row is bad is not called a file with nothing new', async () => {
  const items = [{ line: 2, code: 'missing_value', column: 'apartment' }];
  const errorGroups = [{ code: 'missing_value', count: 1, items }];
  server.routes['POST /imports/register'] = () => ({ ...REPORT, imported: 0, errorGroups });
  await choose(300);
  expect(screen.getByText(/First fix the errors/)).toBeOnTheScreen();
  expect(screen.queryByText(/nothing new/)).toBeNull();
});

test('a role, a meter and a problem that a newer server knows are still drawn', async () => {
  server.routes['POST /imports/register'] = () => ({
    ...REPORT,
    layout: { columns: [{ number: 1, heading: 'Steam', samples: ['7'], readAs: 'pressure.steam' }] },
    noteGroups: [
      { code: 'leak', count: 1, items: [{ line: 2, code: 'leak', meter: 'steam', message: 'It leaks.' }] },
    ],
  });
  await choose(300);
  expect(screen.getByText('Other: Other')).toBeOnTheScreen();
  expect(screen.getByText('It leaks.')).toBeOnTheScreen();
});
