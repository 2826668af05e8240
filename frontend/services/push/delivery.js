import { idsOf } from '@ras/rules/lists';
import { dismiss as dismissFeedback, useFeedback } from '@/stores/feedback';
import { useSession } from '@/stores/session';
import { storageWithRoom } from '../cache/persistence';
import { serverNow } from '../clock';
import { reportCrash } from '../device/crash-reports';
import { isForeground } from '../device/foreground';
import * as device from '../device/notifications';
import { exclusive } from '../device/tabs';
import { readJson, removeUnder } from '../storage';
import { channelAt, covers, isMuted } from './policy';
import { summarise, SUMMARY_ID } from './summary';

const LEDGER_ROOT = 'notified:';
const REMEMBERED_IDS = 1000;

const listeners = new Set();
const inTurn = (task) => exclusive('notifications', task);

export function onMessage(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function changeLedger(userId, change) {
  const ledger = (await readJson(LEDGER_ROOT + userId)) ?? { raised: [], summarised: [] };
  const changed = { ...ledger, ...(await change(ledger)) };
  await storageWithRoom.setItem(LEDGER_ROOT + userId, JSON.stringify(changed));
}

async function withdraw(id, userId) {
  if (covers(id, useFeedback.getState().banner?.about ?? '')) dismissFeedback('banner');
  for (const shown of await device.listPresented()) {
    if (covers(id, shown.id)) await device.dismiss(shown.id);
    if (shown.id !== SUMMARY_ID) continue;
    await changeLedger(userId, async ({ summarised }) => {
      const left = summarised.filter((member) => !covers(id, member.id));
      if (left.length === 0 || covers(id, shown.data.quoted ?? '')) await device.dismiss(SUMMARY_ID);
      return { summarised: left };
    });
  }
}

/** Gives a notification new words, without a sound. The open app has them on its screens already. */
function restate(shown, { title, body }) {
  if (isForeground()) return device.dismiss(shown.id);
  return device.present({ ...shown, title, body, channel: 'quiet' });
}

function rewordSummary(shown, { reword: id, title }, userId) {
  return changeLedger(userId, async ({ summarised }) => {
    const isStale = (member) => member.urgent && covers(id, member.id) && member.title !== title;
    const members = summarised.map((member) => (isStale(member) ? { ...member, title } : member));
    if (summarised.some((member) => member.id === shown.data.quoted && isStale(member)))
      await restate(shown, summarise(members));
    return { summarised: members };
  });
}

async function reword(entry, userId) {
  const { reword: id, title, body } = entry;
  const isStale = (shownId, shown) => covers(id, shownId) && (shown.title !== title || shown.body !== body);
  const { banner } = useFeedback.getState();
  if (banner && isStale(banner.about ?? '', banner)) dismissFeedback('banner');
  for (const shown of await device.listPresented()) {
    if (shown.id === SUMMARY_ID) await rewordSummary(shown, entry, userId);
    else if (isStale(shown.id, shown)) await restate(shown, entry);
  }
}

async function show(notification, userId) {
  const { url, urgent, quoted } = notification;
  if (!isForeground()) {
    const channel = channelAt(serverNow(), urgent);
    await device.present({ ...notification, channel, data: { url, userId, quoted } });
  }
  listeners.forEach((listener) => listener(notification));
}

function raise(notifications, userId) {
  return changeLedger(userId, async ({ raised, summarised }) => {
    const unseen = notifications.filter(({ id }) => !raised.includes(id));
    if (unseen.length === 0 || useSession.getState().userId !== userId) return {};
    // A new summary takes the place of the one in the tray, so it must count what that one did.
    const inTray = (await device.listPresented()).some(({ id }) => id === SUMMARY_ID) ? summarised : [];
    const notification = unseen.length > 1 ? summarise([...inTray, ...unseen]) : unseen[0];
    await show(notification, userId);
    return {
      raised: [...raised, ...idsOf(unseen)].slice(-REMEMBERED_IDS),
      summarised: notification.members ?? summarised,
    };
  });
}

/** What is left of a batch once each withdrawal and rewording has been applied to what came before it. */
function standing(batch) {
  const byId = new Map();
  const under = (group) => [...byId.values()].filter(({ id }) => covers(group, id));
  for (const entry of batch) {
    const { title, body } = entry;
    if (entry.withdraw) under(entry.withdraw).forEach(({ id }) => byId.delete(id));
    else if (entry.reword) under(entry.reword).forEach((old) => byId.set(old.id, { ...old, title, body }));
    else byId.set(entry.id, entry);
  }
  return [...byId.values()].filter(({ category }) => !isMuted(category));
}

/** Takes the notifications and the `withdraw` and `reword` entries that a batch of events gave, oldest first. */
export async function deliver(batch, userId) {
  if (batch.length === 0) return;
  await inTurn(async () => {
    for (const entry of batch) {
      if (entry.withdraw) await withdraw(entry.withdraw, userId);
      if (entry.reword) await reword(entry, userId);
    }
    const notifications = standing(batch);
    // A hidden tab that can't notify leaves the notification to a visible one.
    const canShow = isForeground() || (await device.getPermission()) === 'granted';
    if (notifications.length > 0 && canShow) await raise(notifications, userId);
  });
}

export const dismiss = (id) => deliver([{ withdraw: id }], useSession.getState().userId).catch(reportCrash);

export const forgetNotifications = () =>
  inTurn(async () => {
    for (const { id } of await device.listPresented()) await device.dismiss(id);
    await removeUnder(LEDGER_ROOT);
  });
