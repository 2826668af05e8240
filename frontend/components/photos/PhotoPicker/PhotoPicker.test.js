import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useDraft } from '@/hooks/useDraft';
import { signOut, signInWithCode } from '@/services/auth';
import { queryClient } from '@/services/cache';
import { saveDraft } from '@/services/drafts';
import { chooseLanguage, startLanguage } from '@/services/i18n';
import { useSession } from '@/stores/session';
import { pass } from '@/testing/app';
import { phone, setAppState } from '@/testing/phone';
import { addAccount } from '@/testing/server';
import PhotoPicker from './index';

const PICTURE = { width: 4032, height: 3024 };

function Layout() {
  useAppRuntime();
  return (
    <QueryClientProvider client={queryClient}>
      <Slot />
    </QueryClientProvider>
  );
}

function Form() {
  const [photos, setPhotos] = useDraft('form', []);
  return <PhotoPicker id="form" max={2} value={photos} onChange={setPhotos} />;
}

async function open(initialUrl) {
  renderRouter({ _layout: Layout, index: () => <Text>Home</Text>, form: Form }, { initialUrl });
  await act(() => pass(100));
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => pass(100));
}

const photoCount = () => screen.queryAllByRole('button', { name: /^Remove photo/ }).length;

beforeEach(async () => {
  jest.useFakeTimers();
  await Promise.all([startLanguage().then(() => chooseLanguage('en')), pass(100)]);
  addAccount('+79120000001');
  await signInWithCode('+79120000001', '000000');
});

afterEach(() => act(signOut));

test('takes and chooses photos up to the limit, and removes one', async () => {
  await open('/form');
  phone.pictures.push(PICTURE);
  await press('Take a photo');
  phone.pictures.push(PICTURE, PICTURE);
  await press('Choose a photo');
  expect(photoCount()).toBe(2);
  expect(screen.queryByText('Choose a photo')).toBeNull();
  expect(screen.getByText('The limit of photos is 2. The rest were not added.')).toBeTruthy();
  await press('Remove photo 1');
  expect([photoCount(), screen.queryByText(/were not added/)]).toEqual([1, null]);
});

test('a denied camera hides its button and says how to allow it, and the library still works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.cameraPermission.answer = 'denied';
  await open('/form');
  await press('Take a photo');
  expect(screen.queryByText('Take a photo')).toBeNull();
  phone.pictures.push(PICTURE);
  await press('Choose a photo');
  expect(photoCount()).toBe(1);

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await act(async () => setAppState('background'));
  phone.cameraPermission.status = 'granted';
  await act(async () => setAppState('active'));
  expect(screen.getByText('Take a photo')).toBeTruthy();
});

test('a camera that Android may still ask for is allowed from the form', async () => {
  Object.assign(phone.cameraPermission, { status: 'denied', canAskAgain: true });
  await open('/form');
  expect(screen.queryByText('Take a photo')).toBeNull();
  phone.pictures.push(PICTURE);
  await press('Allow the camera');
  expect(photoCount()).toBe(1);
});

test('an old Android that is refused storage says so, and keeps the camera’s button', async () => {
  phone.cameraPermission.storageRefused = true;
  await open('/form');
  await press('Take a photo');
  expect(screen.getByText(/needs access to storage/)).toBeTruthy();
  expect(screen.getByText('Take a photo')).toBeTruthy();
});

test('after the app was closed for the camera, the form opens again with the photo', async () => {
  await open('/form');
  let closeCamera;
  phone.pictures = new Promise((resolve) => (closeCamera = resolve));
  await press('Take a photo');
  const [, storedAtKill] = [...phone.storage].find(([key]) => key.endsWith('awaited-photo'));
  await act(async () => closeCamera([]));
  screen.unmount();

  await saveDraft(useSession.getState().userId, 'awaited-photo', JSON.parse(storedAtKill));
  phone.pendingPictures.push(PICTURE);
  await open('/');
  await act(() => pass(100));
  expect(screen).toHavePathname('/form');
  expect(photoCount()).toBe(1);
});
