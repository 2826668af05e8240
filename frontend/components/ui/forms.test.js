import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import ScreenGuard from '@/components/navigation/MemberScreen/ScreenGuard';
import Button from '@/components/ui/Button';
import FormActions from '@/components/ui/FormActions';
import FormDate from '@/components/ui/FormDate';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useServerForm } from '@/hooks/useServerForm';
import { noAnswer } from '@/services/delivery/request-error';
import { getJson, sendJson } from '@/services/http';
import i18n, { startLanguage } from '@/services/i18n';
import { useDrafts } from '@/stores/drafts';
import { useFeedback } from '@/stores/feedback';
import { useSession } from '@/stores/session';
import { useTextSize } from '@/stores/text-size';
import { server } from '@/testing/server';

jest.useFakeTimers({ now: Date.parse('2027-01-20T09:00:00Z') });
jest.mock('@/services/device/DateTimeInput', () => 'DateTimeInput');

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeAll(() => startLanguage().then(() => i18n.changeLanguage('en')));
beforeEach(() => {
  useSession.setState({ userId: 'someone' });
  useDrafts.setState({}, true);
  return jest.advanceTimersByTimeAsync(1000);
});

function Action({ label, run }) {
  const { start } = useAction({ run });
  return <Button label={label} onPress={() => start('subject')} />;
}

test('a second tap does nothing, on whichever button it lands, and a resend keeps its clientId', async () => {
  const confirm = jest.fn().mockRejectedValueOnce(noAnswer());
  const start = jest.fn();
  render(
    <>
      <Action label="Confirm" run={confirm} />
      <Action label="Start" run={start} />
    </>,
  );
  await press('Confirm');
  await pass(200);
  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(2);

  for (let tap = 0; tap < 2; tap++) {
    await pass(600);
    await press('Confirm');
  }
  const [lost, repeat, next] = confirm.mock.calls.map(([, { clientId }]) => clientId);
  expect([repeat === lost, next === lost, start.mock.calls.length]).toEqual([true, false, 0]);
});

test.each([
  ['change', () => sendJson('DELETE', '/loads/one'), /may have been done.*check/],
  ['download', () => getJson('/readings/round'), /Check your internet connection/],
])('a one-tap %s with no answer says whether it may have happened', async (_kind, run, advice) => {
  server.answersToLose = 1;
  render(<Action label="Go" run={run} />);
  await press('Go');
  await pass(700);
  expect(useFeedback.getState().toast.text).toMatch(advice);
});

test.each(['20277-01-25', '2207-01-25', '0027-01-25'])(
  'the date %s reaches no draft, and stops the form',
  async (slip) => {
    const submit = jest.fn();
    function Form() {
      const form = useServerForm({ draftKey: 'visit', saved: { date: '' }, submit });
      return (
        <>
          <FormDate form={form} name="date" label="Date" />
          <FormActions form={form} />
        </>
      );
    }
    render(<Form />);
    const type = (date) => act(async () => screen.UNSAFE_getByType('DateTimeInput').props.onChange(date));

    await type(slip);
    await press('Save');
    expect(screen.getByText('Check the year.')).toBeTruthy();
    expect([useDrafts.getState().visit, submit.mock.calls]).toEqual([{ date: '' }, []]);

    await type('2027-01-25');
    await pass(600);
    expect(screen.queryByText('Check the year.')).toBeNull();
    await press('Save');
    await pass(10);
    expect(submit.mock.calls).toMatchObject([[{ date: '2027-01-25' }, {}]]);
  },
);

test('a screen that its draft breaks offers to discard that draft, and no other', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  useDrafts.setState({ order: { date: '20277-13-45' }, chat: { text: 'Hello' } });
  function Order() {
    const [{ date }] = useDraft('order', { date: '2027-01-25' });
    return <Text>{new Date(date).toISOString()}</Text>;
  }
  render(
    <ScreenGuard>
      <Order />
    </ScreenGuard>,
  );
  await press('Discard this screen’s draft');
  expect(screen.getByText(/^2027-01-25/)).toBeTruthy();
  expect(useDrafts.getState()).toEqual({ chat: { text: 'Hello' } });
});

test('the app’s text size enlarges text on a phone, and headings less', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  render(
    <>
      <Text>Body</Text>
      <Text variant="title">Title</Text>
    </>,
  );
  await act(async () => useTextSize.setState(1.5));
  expect(screen.getByText('Body')).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText('Title')).toHaveStyle({ fontSize: 28 * 1.3 });
});
