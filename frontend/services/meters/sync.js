import { useOutboxStore } from '@/stores/outbox';
import { onCached, queryClient, updateCached } from '../cache';
import { serverNow } from '../clock';
import { reportCrash } from '../device/crash-reports';
import i18n from '../i18n';
import { getMe, onMeChange } from '../me';
import { meterNotice, planReminders } from './reminders';
import { apartmentStanding, isOutranked, isSuperseded } from './standing';
import { dayText, monthText } from './words';
import { meterHistoryQuery, meterKeys, metersQuery, refreshBoard, refreshMeters, withReading } from './index';
import { discardItems, outboxItems } from '../outbox';
import { holdsValue, isSetAside, READING_KIND, readingKind } from '../delivery/reading-kind';
import { PushService } from '../push';

// The item is about to leave the outbox, and the meter must not look unsent until the next refetch.
function showAnswer(item) {
  if (holdsValue(item) && !isSetAside(item)) {
    updateCached(meterKeys.list(item.payload.apartmentId), (list) =>
      withReading(list, item.progress.reading),
    );
  }
  refreshMeters(item.payload);
}

const cachedList = (apartmentId) => queryClient.getQueryData(meterKeys.list(apartmentId));

async function prefetchApartment({ id }) {
  await queryClient.prefetchQuery(metersQuery(id));
  const meters = cachedList(id)?.items ?? [];
  await Promise.all(meters.map((meter) => queryClient.prefetchQuery(meterHistoryQuery(meter.id))));
}

function scheduleReminders() {
  const apartments = getMe()?.apartments ?? [];
  const homes = apartments
    .map((apartment) => ({ apartment, list: cachedList(apartment.id) }))
    .filter(({ list }) => list);
  PushService.replaceReminders('meters', planReminders(homes, outboxItems(), serverNow()));
}

// Unlinking clears an apartment from the phone.
const isUnlinked = ({ apartmentId }) => getMe()?.apartments.every(({ id }) => id !== apartmentId);

/** Whether staff have taken or declined a late reading, or the month has had another value since. */
function isLateSettled(item) {
  if (!isSetAside(item) || isSuperseded(item)) return false;
  const { id, meterId, period } = item.progress.reading;
  const months = queryClient.getQueryData(meterKeys.history(meterId))?.months ?? [];
  const newestFirst = months.find((month) => month.period === period)?.entries ?? [];
  const place = newestFirst.findIndex((entry) => entry.id === id);
  if (place < 0) return false;
  return (
    Boolean(newestFirst[place].review) ||
    newestFirst.slice(0, place).some(({ status }) => status !== 'rejected')
  );
}

function isOldNews(item) {
  const list = cachedList(item.payload.apartmentId);
  const meter = list && apartmentStanding(list, [], serverNow()).meters.find(({ id }) => id === item.lane);
  return Boolean(meter) && (holdsValue(item) || isSetAside(item)) && isOutranked(item, meter, serverNow());
}

function followChange() {
  scheduleReminders();
  const isOver = (item) =>
    item.state === 'refused' && (isUnlinked(item.payload) || isLateSettled(item) || isOldNews(item));
  discardItems(READING_KIND, isOver).catch(reportCrash);
}

function watch() {
  let stopFollowingLists = [];
  const stopLists = () => stopFollowingLists.forEach((stop) => stop());
  function followApartments() {
    stopLists();
    stopFollowingLists = (getMe()?.apartments ?? []).map(({ id }) =>
      onCached(meterKeys.list(id), followChange),
    );
    followChange();
  }
  followApartments();
  i18n.on('languageChanged', scheduleReminders);
  return [
    stopLists,
    onCached(meterKeys.histories, followChange),
    onMeChange(followApartments),
    useOutboxStore.subscribe(followChange),
    () => i18n.off('languageChanged', scheduleReminders),
  ];
}

const notification = (seq, notice) => ({ id: `meters:${seq}`, category: 'meters', ...notice });

export default {
  events: {
    'meters.changed': refreshMeters,
    'meters.reviewed': refreshMeters,
    'meters.reminded': refreshBoard,
    'meters.exported': refreshBoard,
    'building.changed': refreshBoard,
  },
  notifications: {
    'meters.reminder': ({ apartmentId, closesOn }, { seq }) =>
      notification(seq, meterNotice('asked', [apartmentId], { day: dayText(closesOn) })),
    'meters.reviewed': ({ apartmentId, period, outcome }, { seq }) =>
      notification(seq, meterNotice(outcome, [apartmentId], { month: monthText(period) })),
  },
  outbox: { [READING_KIND]: { ...readingKind, afterStep: showAnswer } },
  prefetch: ({ me }) => Promise.all(me.apartments.map(prefetchApartment)),
  watch,
};
