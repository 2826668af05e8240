import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import BalanceCard from '@/components/money/BalanceCard';
import BillLines from '@/components/money/BillLines';
import BillRow from '@/components/money/BillRow';
import OrderPayment from '@/components/money/OrderPayment';
import PaymentResult from '@/components/money/PaymentResult';
import PaymentRow from '@/components/money/PaymentRow';
import { queryClient } from '@/services/cache';
import { chooseLanguage, startLanguage } from '@/services/i18n';
import { meQuery } from '@/services/me';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const BILL = {
  month: '2026-12-01',
  dueDate: '2999-01-15',
  status: 'issued',
  totalKop: 27_000,
  restKop: 27_000,
  paidKop: 0,
};
const ORDER = {
  id: 'order',
  apartmentId: 'flat',
  priceKop: 150_000,
  date: '2020-01-10',
  payBy: '2020-01-11T09:00:00Z',
  refunds: [],
};

const draw = (element) =>
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
    </SafeAreaProvider>,
  );

beforeEach(async () => {
  await startLanguage();
  await chooseLanguage('en');
  queryClient.setQueryData(meQuery.queryKey, {
    apartments: [{ id: 'flat' }],
    settings: { paymentsEnabled: true },
  });
});

afterEach(() => queryClient.clear());

test('values from a newer server are drawn neutrally', () => {
  draw(
    <>
      <BillRow bill={{ ...BILL, status: 'disputed' }} />
      <BillLines bill={{ ...BILL, lines: [{ category: 'gas', label: '', amountKop: 27_000 }] }} />
      <PaymentRow payment={{ via: 'cash', amountKop: 100, paidOn: '2027-01-10' }} />
      <OrderPayment
        order={{ ...ORDER, status: 'held', refunds: [{ id: 'r', amountKop: 1, reason: 'goodwill' }] }}
      />
      <PaymentResult payment={{ status: 'held', amountKop: 100 }} leaveLabel="Back" />
    </>,
  );
  expect(screen.getAllByText('Other')).toHaveLength(5);
  expect(screen.getByText('The result is not known')).toBeOnTheScreen();
});

test("a bill's rows show volume and tariff, and lead from its charges to what is left", () => {
  const line = {
    category: 'water',
    label: 'ХВС',
    amountKop: 27_000,
    volume: '4.5',
    unit: 'м3',
    tariff: '60.00',
  };
  draw(<BillLines bill={{ ...BILL, lines: [line], carriedKop: 10_000, paidKop: 5000, restKop: 32_000 }} />);
  for (const text of ['4.5 м3 × 60.00 ₽', '100.00 ₽', '−50.00 ₽', '320.00 ₽'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an order past its date warns before it is paid, and only its household is offered Pay', () => {
  const order = { ...ORDER, status: 'awaiting_payment' };
  draw(<OrderPayment order={order} />);
  expect(screen.getByText(/10 January 2020, has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeOnTheScreen();
  draw(<OrderPayment order={{ ...order, apartmentId: 'another' }} />);
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

test('a balance calls overdue only the part that is', () => {
  const late = { ...BILL, month: '2020-01-01', dueDate: '2020-02-15', restKop: 10_000 };
  const unpaid = [late, BILL].map((bill) => ({ ...bill, tracked: true }));
  draw(<BalanceCard balance={{ dueKop: 37_000, creditKop: 0, unpaid, latest: BILL }} />);
  expect(screen.getByText(/^370\.00/)).toBeTruthy();
  expect(screen.getByText(/^100\.00.₽ of it is overdue$/)).toBeTruthy();
});
