// The phone behind the doubles. It is global so that it outlives `jest.resetModules()`, as a phone outlives the app.

const freshState = () => ({
  appState: 'active',
  locked: false,
  storage: new Map(),
  keychain: new Map(),
  container: 'first',
  /** Sizes in bytes, by URI. */
  files: new Map(),
  modified: new Map(),
  images: new Set(),
  clipboard: '',
  /** What Android has an app to open, and what it was asked to. */
  viewableTypes: ['application/pdf', 'text/calendar'],
  intents: [],
  /** `answer` is what the user says to the system's prompt; `switchedOff` is a later change in Settings. */
  notificationPermission: { status: 'undetermined', answer: 'granted' },
  cameraPermission: { status: 'undetermined', answer: 'granted' },
  channels: new Map(),
  tray: new Map(),
  /** Every notification that has reached the tray, in order. */
  presented: [],
  scheduled: new Map(),
  badge: 0,
  lastTap: null,
  backgroundTasks: new Map(),
  /** What the camera or the library returns next: `{ width, height }` each. */
  pictures: [],
  pendingPictures: [],
});

export const phone = (globalThis.phoneUnderTest ??= {
  ...freshState(),
  listeners: new Map(),
  tasks: new Map(),
});

export const resetPhone = () => Object.assign(phone, freshState());

export function listen(event, listener) {
  const listeners = phone.listeners.get(event) ?? new Set();
  phone.listeners.set(event, listeners.add(listener));
  return { remove: () => listeners.delete(listener) };
}

const emit = (event, value) => [...(phone.listeners.get(event) ?? [])].forEach((listener) => listener(value));

export function setAppState(state) {
  phone.appState = state;
  emit('appState', state);
}

/** What the icon should show for `count`. Android's launchers take their mark from the tray. */
export const badgeFor = (count) => (process.env.EXPO_OS === 'ios' ? count : 0);

export const changeNetwork = (state) => emit('network', state);

export function tapNotification(identifier) {
  phone.lastTap = { notification: { request: phone.tray.get(identifier) } };
  phone.tray.delete(identifier);
  emit('tap', phone.lastTap);
}

export const permissionResponse = ({ status, canAskAgain = status !== 'denied' }) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});

export function prompt(permission) {
  if (permission.status === 'undetermined' || permission.canAskAgain) permission.status = permission.answer;
  return permissionResponse(permission);
}

export const folderUri = (name) => `file:///${phone.container}/${name}`;

/** What an iOS update does: the app's folder gets a new path, and the cache folder is emptied. */
export function moveAppFolder() {
  const documents = [...phone.files].filter(([uri]) => uri.startsWith(folderUri('documents')));
  const before = phone.container;
  phone.container = `${before}-moved`;
  phone.files = new Map(documents.map(([uri, size]) => [uri.replace(before, phone.container), size]));
}

export async function runBackgroundTasks() {
  return Promise.all([...phone.backgroundTasks.keys()].map((name) => phone.tasks.get(name)()));
}
