import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import webViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { signOut, signInWithCode } from '@/services/auth';
import { chooseLanguage, startLanguage } from '@/services/i18n';
import { pass } from '@/testing/app';
import { setAppState } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';

// The library's own JavaScript runs here; only its native view and module are doubles.

const PHONE = '+79120000001';
const BILL = {
  id: 'bill-1',
  apartmentId: 'flat-1',
  month: '2026-12-01',
  dueDate: '2999-01-15',
  totalKop: 460_971,
  paidAt: null,
  lines: [{ category: 'water', label: '', amountKop: 460_971 }],
};

let payments;

async function settle(turns = 4) {
  for (let turn = 0; turn < turns; turn += 1) await act(() => pass(500));
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

const nativeView = () => screen.getByLabelText('Payment page');

async function emit(handler, nativeEvent) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  await act(async () => nativeView().props[handler](event));
}

async function isLoadedInPage(url) {
  await emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  return webViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

function createPayment({ body }) {
  const id = `payment-${payments.length + 1}`;
  const payment = {
    ...body,
    id,
    apartmentId: 'flat-1',
    amountKop: 460_971,
    status: 'pending',
    url: `https://bank.example/${id}`,
  };
  payments.push(payment);
  server.routes[`GET /payments/${id}`] = () => payment;
  return payment;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  await Promise.all([startLanguage().then(() => chooseLanguage('en')), pass(100)]);
  payments = [];
  addAccount(PHONE, { settings: { utcOffsetMinutes: 180, paymentsEnabled: true } });
  server.routes['POST /payments'] = createPayment;
  server.routes['GET /bills/bill-1'] = () => BILL;
  await signInWithCode(PHONE, '000000');
  renderRouter('./app', { initialUrl: '/bills/bill-1' });
  await settle();
  await press('Pay');
});

afterEach(() => act(signOut));

test("opens the provider's page once, and takes the outcome from the server alone", async () => {
  expect(nativeView().props.source.uri).toBe('https://bank.example/payment-1');
  expect(await isLoadedInPage('https://dom.example/payments/return?status=succeeded')).toBe(true);
  await settle();
  expect(screen.queryByText('Payment received')).toBeNull();

  payments[0].status = 'succeeded';
  await settle();
  expect(screen.getByText('Payment received')).toBeOnTheScreen();
  expect(payments).toMatchObject([{ billId: 'bill-1', language: 'en' }]);

  server.requests.length = 0;
  await settle(8);
  expect(server.requests).not.toContain('GET /payments/payment-1');
  await press('Back to the bill');
  expect(screen).toHavePathname('/bills/bill-1');
});

test('a decline offers a retry, which opens a new payment', async () => {
  payments[0].status = 'failed';
  await settle();
  await press('Try again');
  expect(nativeView().props.source.uri).toBe('https://bank.example/payment-2');
  expect(payments).toHaveLength(2);
});

test("hands bank links to the bank's app, and asks the server on return", async () => {
  expect(await isLoadedInPage('bank100000000111://qr.example/AD1?sum=460971')).toBe(false);
  expect(await isLoadedInPage('intent://qr.example/AD2#Intent;package=ru.bank;scheme=bank4;end')).toBe(false);
  for (const url of [
    'file:///data/secret',
    'intent://x#Intent;scheme=file;end',
    'intent:#Intent;package=a;end',
  ]) {
    expect(await isLoadedInPage(url)).toBe(false);
  }
  expect(Linking.openURL.mock.calls).toEqual([
    ['bank100000000111://qr.example/AD1?sum=460971'],
    ['bank4://qr.example/AD2'],
  ]);

  act(() => setAppState('background'));
  payments[0].status = 'succeeded';
  server.requests.length = 0;
  await act(async () => setAppState('active'));
  await act(() => pass(0));
  expect(server.requests).toContain('GET /payments/payment-1');
});

test("says so when the bank's app is missing", async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await isLoadedInPage('bank4://pay');
  expect(screen.getByText(/app is not on this phone/)).toBeOnTheScreen();
});

test('a page that fails to load can be opened again, and a lost connection loses no result', async () => {
  await emit('onLoadingError', { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' });
  expect(screen.getByText('The payment page did not open')).toBeOnTheScreen();
  await press('Try again');
  expect(nativeView().props.source.uri).toBe('https://bank.example/payment-1');

  server.online = false;
  payments[0].status = 'succeeded';
  await settle();
  expect(nativeView()).toBeOnTheScreen();
  server.online = true;
  await settle();
  expect(screen.getByText('Payment received')).toBeOnTheScreen();
});
