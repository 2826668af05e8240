// Where a library's source differs from what one would assume.
import { NavigationContext } from '@react-navigation/native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import AboveKeyboard from '@/components/ui/AboveKeyboard';
import { pass } from '@/testing/app';
import { phone, setAppState } from '@/testing/phone';
import { useBackButton } from './back-button';
import { choosePictures } from './camera';
import DateTimeInput from './DateTimeInput';
import { clearImageCache } from './image-cache';
import { encodeJpeg } from './jpeg';
import { KeyboardFrame } from './keyboard';
import { removePhoto } from './photo-files';

jest.useFakeTimers();

test('a screen that opens under the keyboard ends above it, follows its height, and keeps no gap after', () => {
  const keyboard = (change, height) =>
    act(() => DeviceEventEmitter.emit(`KeyboardController::keyboardWill${change}`, { height }));
  const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { height: 800 } } });
  render(<KeyboardFrame />);
  layOut(screen.root);
  keyboard('Show', 300);
  render(<AboveKeyboard />);
  layOut(screen.root);
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  keyboard('Show', 240);
  expect(screen.root).toHaveStyle({ paddingBottom: 240 });
  keyboard('Hide', 0);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('a 10-bit photo from the library can be re-encoded', async () => {
  phone.pictures.push({ width: 4032, height: 3024, bits: 10 });
  const [picture] = await choosePictures(1);
  expect((await encodeJpeg(picture, { side: 1600, quality: 0.7 })).size).toBeGreaterThan(0);
});

test('removing a photo that is gone is no error', () =>
  expect(removePhoto('gone.jpg')).resolves.toBeUndefined());

test('images that could not be cleared in the background are cleared on return', async () => {
  phone.images.add('https://dom.example/media/1');
  setAppState('background');
  await clearImageCache();
  expect(phone.images.size).toBe(1);
  setAppState('active');
  await pass(10);
  expect(phone.images.size).toBe(0);
});

test('Back does what the screen’s own arrow does, only while that screen is on top', () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true) };
  const wrapper = (props) => <NavigationContext value={navigation} {...props} />;
  const onBack = jest.fn();
  renderHook(() => useBackButton(onBack), { wrapper });
  const [, pressBack] = listening.mock.lastCall;
  expect([pressBack(), pressBack(), onBack.mock.calls.length]).toEqual([false, true, 1]);
});

test.each([
  ['ends before the suggested day', { max: '2027-01-10' }, '2027-01-10'],
  ['ends before it starts', { min: '2027-03-01', max: '2027-02-01' }, '2027-03-01'],
])('a date picker whose range %s opens on a day that it can give', (_, range, day) => {
  const onChange = jest.fn();
  const opening = jest.spyOn(DateTimePickerAndroid, 'open');
  render(<DateTimeInput mode="date" value="" suggested="2027-01-20" onChange={onChange} {...range} />);
  fireEvent.press(screen.getByRole('button'));
  if (Platform.OS === 'ios') expect(onChange).toHaveBeenCalledWith(day);
  else expect(opening.mock.lastCall[0].value).toEqual(new Date(`${day}T12:00`));
});
