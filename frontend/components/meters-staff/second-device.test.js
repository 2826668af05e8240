import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import PhonedForm from '@/components/meters-staff/PhonedForm';
import RemindSheet from '@/components/meters-staff/RemindSheet';
import ReplacementSheet from '@/components/meters-staff/ReplacementSheet';
import { signInWithCode, signOut } from '@/services/auth';
import { queryClient } from '@/services/cache';
import { chooseLanguage, startLanguage } from '@/services/i18n';
import { useFeedback } from '@/stores/feedback';
import { pass } from '@/testing/app';
import { accept, listedMeter } from '@/testing/meters';
import { addAccount, server } from '@/testing/server';

const SETTINGS = { utcOffsetMinutes: 180, meterWindowStart: 15, meterWindowEnd: 25 };

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

async function open(element) {
  render(element, { wrapper });
  await act(() => pass(700));
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => pass(700));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-20T09:00:00Z') });
  await Promise.all([startLanguage().then(() => chooseLanguage('en')), pass(100)]);
  addAccount('+79120000001', { settings: SETTINGS });
  await signInWithCode('+79120000001', '000000');
});

afterEach(async () => {
  // On iOS the next sheet waits until this one has faded out.
  await act(() => pass(700));
  await act(signOut);
});

describe('a replacement typed for a device that has been replaced since', () => {
  const device = (generation, serial, lastValue) =>
    listedMeter('one', lastValue, { generation, serial, lastValue, version: serial, later: [] });
  const sheet = (meter) => <ReplacementSheet meter={meter} onClose={() => {}} />;
  const FINAL = 'Old meter’s final value';
  const successor = device(1, 'NEW', '0.100');

  async function typeForOldDevice() {
    await open(sheet(device(0, 'OLD', '300.000')));
    const typed = { [FINAL]: '303.1', 'New meter’s first value': '0.1', 'New meter’s serial number': 'NEW' };
    for (const [label, text] of Object.entries(typed))
      await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }

  test('is still measured and sent against the old one', async () => {
    server.routes['POST /meters/one/replacements'] = ({ body }) => {
      if (body.generation === 0) throw { status: 409, code: 'already_done' };
    };
    await typeForOldDevice();
    screen.rerender(sheet(successor));
    expect(screen.getByText(/300\.000.* 3\.1\sm³/)).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByText(/dealt with this already/)).toBeOnTheScreen();
  });

  test('is no draft of the new one’s replacement', async () => {
    await typeForOldDevice();
    screen.unmount();
    await open(sheet(successor));
    expect(screen.getByLabelText(FINAL)).toHaveDisplayValue('');
  });
});

test('a reminder that somebody else has just sent says so, and names no count', async () => {
  const texts = { isSetUp: true, sent: 0, waiting: 0, failed: 0 };
  server.routes['GET /readings/reminders'] = () => ({ withApp: 3, toText: 4, allowedAt: null, texts });
  server.routes['POST /readings/reminders'] = () => ({ reminded: 0, texts: 0 });
  await open(<RemindSheet onClose={() => {}} />);
  await press(/Send texts too/, 'switch');
  await press('Send the reminder');
  expect(useFeedback.getState().toast.text).toMatch(/^Nothing was sent/);
});

test('a phoned-in value is shown as saved only until a later one takes its place', async () => {
  const meter = listedMeter('one', '104.500', { device: { generation: 0 } });
  const form = (listed) => <PhonedForm meters={[listed]} all={[listed]} onDone={() => {}} />;
  server.routes['POST /meters/one/readings'] = () => accept({ ...meter }, '109.000');
  await open(form(meter));
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(''), '109'));
  await press('Save and go to the next apartment');
  expect(screen.getByText('Saved: 109.000')).toBeOnTheScreen();

  accept(meter, '110.000');
  screen.rerender(form(meter));
  expect(screen.queryByText(/109/)).toBeNull();
  expect(screen.getByText(/110\.000/)).toBeOnTheScreen();
});
