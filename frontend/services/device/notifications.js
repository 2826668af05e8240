import { SECOND_MS } from '@ras/rules/durations';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const IMPORTANCE = {
  urgent: AndroidImportance.MAX,
  usual: AndroidImportance.HIGH,
  quiet: AndroidImportance.LOW,
};
const PROMPT_DELAY_MS = 2 * SECOND_MS;

// While the app is open, events are shown as banners, so only reminders come this way.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows the permission prompt only once a channel exists. */
export async function createChannels(nameOf) {
  for (const [channel, importance] of Object.entries(IMPORTANCE)) {
    await Notifications.setNotificationChannelAsync(channel, { name: nameOf(channel), importance });
  }
}

function permissionOf({ status, granted, canAskAgain }) {
  // Android 13 still says `granted` when notifications are switched off for the app.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

export const getPermission = async () => permissionOf(await Notifications.getPermissionsAsync());
export const requestPermission = async () => permissionOf(await Notifications.requestPermissionsAsync());

/** Lets the first screen appear before the system's prompt covers it. */
export function whenPromptFits(prompt) {
  const timer = setTimeout(prompt, PROMPT_DELAY_MS);
  return () => clearTimeout(timer);
}

function submit({ id, title, body, channel, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: channel !== 'quiet' },
    trigger: { ...trigger, channelId: channel },
  });
}

export const present = (notification) => submit(notification);

export const schedule = (notification, phoneTime) =>
  submit(notification, { type: SchedulableTriggerInputTypes.DATE, date: phoneTime });

export async function listPresented() {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.map(({ request: { identifier, content } }) => ({
    id: identifier,
    title: content.title,
    body: content.body,
    data: content.data ?? {},
  }));
}

export async function listScheduled() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

export const dismiss = (id) => Notifications.dismissNotificationAsync(id);
export const unschedule = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** Android's launchers mark the icon from the tray, and there a count of 0 would empty the tray. */
export async function setBadge(count) {
  if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
}

/** Calls `listener` with the `data` of a tapped notification, the one that started the app included. */
export function onTap(listener) {
  function handle(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
