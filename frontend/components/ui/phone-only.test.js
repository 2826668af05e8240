import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput, View } from 'react-native';
import Sheet from '@/components/modals/Sheet';
import Field from '@/components/ui/Field';
import FormScroll from '@/components/ui/FormScroll';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import i18n, { startLanguage } from '@/services/i18n';
import { pass } from '@/testing/app';
import { nativeFaults } from '@/testing/native-faults';

// What a browser does by itself, or doesn't need.

const IS_IOS = Platform.OS === 'ios';

jest.useFakeTimers();
beforeAll(() => startLanguage().then(() => i18n.changeLanguage('ru')));

const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });

test('iOS is scrolled to the focused field when the keyboard covers it, and only then', () => {
  const field = { measureLayout: (content, report) => report(0, 500, 300, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field).mockReturnValueOnce(field);
  const scroll = { current: null };
  render(<FormScroll ref={scroll} />);
  layOut(screen.root, 700);
  layOut(screen.root, 400);
  expect(scroll.current.scrollTo.mock.calls).toEqual(IS_IOS ? [[{ y: 182 }]] : []);
});

test.each([
  [undefined, 'Готово'],
  ['send', 'Отправить'],
])('a number pad with the return key %s has the button %s', (enterKeyHint, label) => {
  render(<Field label="Цена" inputMode="decimal" enterKeyHint={enterKeyHint} />);
  expect(screen.getByLabelText('Цена')).toHaveProp('inputAccessoryViewButtonLabel', label);
});

test('errors are spoken as they appear, once, and hints are not', () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const form = (error) => (
    <>
      <Field label="Цена" hint="В рублях" error={error} />
      <Notice tone={error ? 'danger' : 'info'} text="Не сохранено" />
    </>
  );
  render(form());
  screen.rerender(form('Введите число'));
  screen.rerender(form('Введите число'));
  expect(spoken.mock.calls).toEqual([['Введите число'], ['Не сохранено']]);
});

test('on iOS a sheet that replaces another waits until that one has gone', async () => {
  render(<Sheet key="history" visible title="History" />, { wrapper: View });
  await act(() => pass(0));
  screen.rerender(<Sheet key="replacement" visible title="Replacement" />);
  await act(() => pass(0));
  expect(screen.queryAllByText('Replacement')).toHaveLength(IS_IOS ? 0 : 1);
  await act(() => pass(500));
  expect(screen.getByText('Replacement')).toBeTruthy();
});

test('the day turns at the building’s midnight', async () => {
  jest.setSystemTime(new Date('2027-01-20T20:59:30Z'));
  const Day = () => <Text>{useToday()}</Text>;
  render(<Day />);
  expect(screen.getByText('2027-01-20')).toBeTruthy();
  await act(() => pass(30_000));
  expect(screen.getByText('2027-01-21')).toBeTruthy();
});

test('the checks of a drawn screen catch what only a browser accepts', () => {
  render(
    <View role="textbox" aria-label="Box" aria-hidden="true" style={{ width: '2rem', touchAction: 'none' }}>
      {0}
    </View>,
  );
  expect(nativeFaults(screen.toJSON())).toEqual([
    'View Box: unknown role textbox',
    'View Box: aria-hidden is not a boolean',
    'View Box: style width: 2rem',
    'View Box: unknown style touchAction',
    '"0" is outside a Text',
  ]);
});
