import { SECOND_MS } from '@ras/rules/durations';
import { create } from 'zustand';
import { queryClient } from './cache/client';
import { ME_KEY, SETTINGS_KEY } from './keys';
import { keepIfPossible, readJson } from './storage';

const KEY = 'clock-offset';
const MOSCOW_OFFSET_MINUTES = 180;
// Smaller differences are the network's delay.
const TOLERANCE_MS = 2 * SECOND_MS;

/** `offset` is how far the server's clock is ahead of the phone's, in ms. */
export const useClock = create(() => ({ offset: 0 }));

export const serverNow = () => Date.now() + useClock.getState().offset;
export const toPhoneTime = (serverTime) => serverTime - useClock.getState().offset;

export const buildingSettings = () =>
  queryClient.getQueryData(ME_KEY)?.settings ?? queryClient.getQueryData(SETTINGS_KEY);

export const buildingOffsetMinutes = () => buildingSettings()?.utcOffsetMinutes ?? MOSCOW_OFFSET_MINUTES;

/** The server read its clock at some moment between `askedAt`, by the phone's clock, and now. */
export function noteServerTime(serverTime, askedAt) {
  const { offset } = useClock.getState();
  const least = serverTime - Date.now();
  const most = serverTime - askedAt;
  if (offset >= least - TOLERANCE_MS && offset <= most + TOLERANCE_MS) return;
  useClock.setState({ offset: least });
  keepIfPossible(KEY, least);
}

export async function restoreClock() {
  const offset = await readJson(KEY);
  if (offset !== null) useClock.setState({ offset });
}
