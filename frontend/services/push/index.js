import { usePush } from '@/stores/push';
import * as device from '../device/notifications';
import i18n, { startLanguage } from '../i18n';
import { changePreferences } from '../preferences';
import { dismiss, onMessage } from './delivery';
import { replaceReminders } from './reminders';

async function createChannels() {
  await startLanguage();
  await device.createChannels((channel) => i18n.t(`push:channels.${channel}`));
}

/** Reads the permission, which the user can change in the system's settings, and asks for nothing. */
export async function readPermission() {
  await createChannels();
  usePush.setState({ permission: await device.getPermission() });
}

/** Asks for permission to notify, and resolves with the answer. */
async function register() {
  await createChannels();
  await changePreferences({ askedToNotify: true });
  const permission = await device.requestPermission();
  usePush.setState({ permission });
  return permission;
}

export const PushService = { register, onMessage, dismiss, replaceReminders };
