import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import FeedbackHost from '@/components/modals/FeedbackHost';
import Sheet from '@/components/modals/Sheet';
import DateField from '@/components/ui/DateField';
import MonthChart from '@/components/ui/MonthChart';
import QueryState from '@/components/ui/QueryState';
import Text from '@/components/ui/Text';
import i18n, { startLanguage } from '@/services/i18n';
import { confirm } from '@/stores/feedback';
import { nativeFaults } from '@/testing/native-faults';

jest.useFakeTimers();
beforeAll(() => startLanguage().then(() => i18n.changeLanguage('en')));

test('a question asked over a sheet is drawn once, and gives its answer', async () => {
  render(
    <>
      <FeedbackHost />
      <Sheet visible title="Meter" />
    </>,
  );
  let answer;
  await act(async () => {
    answer = confirm({ title: 'Remove it?', confirmLabel: 'Remove' });
  });
  expect(nativeFaults(screen.toJSON())).toEqual([]);
  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  await act(() => jest.advanceTimersByTime(600));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await act(() => jest.advanceTimersByTime(600));
  await expect(answer).resolves.toBe(true);
  expect(screen.queryByText('Remove it?')).toBeNull();
});

test('the system’s picker gives the day that was picked, even late in the evening', () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 1, 3, 23, 30);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation((picker) => picker.onChange({ type: 'set' }, picked));
  }
  render(<DateField label="Date" value="2027-01-15" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date: 15 January 2027' }));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: picked.getTime() },
    });
  }
  expect(onChange.mock.calls).toEqual([['2027-02-03']]);
});

test.each([
  ['saved data outlives a failed refresh', { data: 'Bills', error: { offline: true } }, 'Bills'],
  ['withdrawn data is not drawn', { data: 'Bills', error: { status: 404 } }, /no longer exists/],
  ['a paused first load says why', { fetchStatus: 'paused' }, /can’t be reached/],
])('%s', (name, query, shown) => {
  render(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  expect(screen.getByText(shown)).toBeTruthy();
});

test('the chart draws, and offers its figures as a list', async () => {
  const months = [
    { month: '2026-11-01', value: 4 },
    { month: '2026-12-01', value: null },
  ];
  render(<MonthChart label="Use" months={months} formatValue={(value) => `${value} m³`} />);
  await act(async () =>
    fireEvent(screen.getByLabelText('Use'), 'layout', { nativeEvent: { layout: { width: 300 } } }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show as a list' }));
  expect(screen.getAllByText('4 m³')).toHaveLength(2);
  expect(screen.getByText('No data')).toBeTruthy();
});
