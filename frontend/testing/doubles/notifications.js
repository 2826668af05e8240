import { Platform } from 'react-native';
import { listen, permissionResponse, phone, prompt } from '../phone';

// The push token functions are left out on purpose: they reach a vendor.

const IOS_PENDING_LIMIT = 64;
const HANDLER_FIELDS = ['shouldShowBanner', 'shouldShowList', 'shouldPlaySound', 'shouldSetBadge'];
const isAndroid = Platform.OS === 'android';

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function setNotificationHandler({ handleNotification }) {
  const behaviour = await handleNotification();
  const missing = HANDLER_FIELDS.filter((field) => !(field in behaviour));
  if (missing.length > 0) throw new Error(`The notification handler lacks ${missing}`);
}

export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid) phone.channels.set(id, channel);
}

export async function getPermissionsAsync() {
  const { switchedOff } = phone.notificationPermission;
  if (switchedOff) return { status: 'denied', granted: isAndroid, canAskAgain: isAndroid };
  return permissionResponse(phone.notificationPermission);
}

export async function requestPermissionsAsync() {
  return isAndroid && phone.channels.size === 0
    ? getPermissionsAsync()
    : prompt(phone.notificationPermission);
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (trigger !== null && !trigger.type && !trigger.channelId) throw new TypeError('The trigger is invalid');
  if (isAndroid && !phone.channels.has(trigger?.channelId)) throw new Error('There is no such channel');
  if (trigger?.type === 'date' && trigger.date) {
    if (phone.scheduled.size < IOS_PENDING_LIMIT || phone.scheduled.has(identifier)) {
      phone.scheduled.set(identifier, request);
    }
  } else if (phone.notificationPermission.status === 'granted') {
    // A trigger that isn't understood fires at once.
    phone.tray.set(identifier, request);
    phone.presented.push(request);
  }
  return identifier;
}

export const getPresentedNotificationsAsync = async () =>
  [...phone.tray.values()].map((request) => ({ request }));
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const dismissNotificationAsync = async (id) => void phone.tray.delete(id);
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);

export async function setBadgeCountAsync(count) {
  if (isAndroid && count === 0) phone.tray.clear();
  phone.badge = count;
}

export const addNotificationResponseReceivedListener = (listener) => listen('tap', listener);
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);
