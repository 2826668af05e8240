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
  status: 'issued',
  restKop: 460_971,
  paidKop: 0,
  tracked: true,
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
  let isPrevented = false;
  const event = {
    nativeEvent,
    persist() {},
    preventDefault: () => (isPrevented = true),
    isDefaultPrevented: () => isPrevented,
  };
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
  addAccount(PHONE, {
    apartments: [{ id: 'flat-1', number: '12' }],
    settings: { utcOffsetMinutes: 180, paymentsEnabled: true },
  });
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
  expect(payments).toMatchObject([{ billId: 'bill-1', amountKop: 460_971, language: 'en' }]);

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

test.each(['failed', 'cancelled'])(
  'a payment that was %s and then succeeds shows its success',
  async (status) => {
    payments[0].status = status;
    await settle();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    payments[0].status = 'succeeded';
    await settle(10);
    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  },
);

test("a bank app's link that Android's web view loaded itself is no failure of the page", async () => {
  await emit('onLoadingError', { url: 'bank4://pay', code: -10, description: 'net::ERR_UNKNOWN_URL_SCHEME' });
  expect(screen.queryByText('The payment page did not open')).toBeNull();
  expect(nativeView()).toBeOnTheScreen();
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
  await emit('onLoadingError', {
    url: 'https://bank.example/payment-1',
    code: -2,
    description: 'net::ERR_NAME_NOT_RESOLVED',
  });
  expect(screen.getByText('The payment page did not open')).toBeOnTheScreen();
  await press('Open in the browser');
  expect(Linking.openURL).toHaveBeenCalledWith('https://bank.example/payment-1');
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
