import { useOutboxStore } from '@/stores/outbox';
import { queryClient, updateCached } from '../cache';
import { serverNow } from '../clock';
import { reportCrash } from '../device/crash-reports';
import i18n from '../i18n';
import { getMe, onMeChange } from '../me';
import { meterNotice, planReminders } from './reminders';
import { holdsValue } from './standing';
import { dayText, monthText } from './words';
import { meterHistoryQuery, metersQuery, refreshBoard, refreshMeters, withReading } from './index';
import { discardItems, outboxItems } from '../outbox';
import { isLate, READING_KIND, readingKind } from '../delivery/reading-kind';
import { PushService } from '../push';

// The item is about to leave the outbox, and the meter must not look unsent until the next refetch.
function showAnswer(item) {
  if (holdsValue(item) && !isLate(item)) {
    updateCached(metersQuery(item.payload.apartmentId).queryKey, (list) =>
      withReading(list, item.progress.reading),
    );
  }
  refreshMeters(item.payload);
}

async function prefetchApartment({ id }) {
  await queryClient.prefetchQuery(metersQuery(id));
  const meters = queryClient.getQueryData(metersQuery(id).queryKey)?.items ?? [];
  await Promise.all(meters.map((meter) => queryClient.prefetchQuery(meterHistoryQuery(meter.id))));
}

function scheduleReminders() {
  const apartments = getMe()?.apartments ?? [];
  const homes = apartments
    .map((apartment) => ({ apartment, list: queryClient.getQueryData(metersQuery(apartment.id).queryKey) }))
    .filter(({ list }) => list);
  PushService.replaceReminders('meters', planReminders(homes, outboxItems(), serverNow()));
}

// Unlinking clears an apartment from the phone.
const isUnlinked = ({ apartmentId }) => getMe()?.apartments.every(({ id }) => id !== apartmentId);

/** Whether staff have taken or declined a late reading, or the month has had another value since. */
function isLateSettled(item) {
  if (!isLate(item)) return false;
  const { id, meterId, period } = item.progress.reading;
  const months = queryClient.getQueryData(meterHistoryQuery(meterId).queryKey)?.months ?? [];
  const newestFirst = months.find((month) => month.period === period)?.entries ?? [];
  const place = newestFirst.findIndex((entry) => entry.id === id);
  if (place < 0) return false;
  return (
    Boolean(newestFirst[place].review) ||
    newestFirst.slice(0, place).some(({ status }) => status !== 'rejected')
  );
}

function followChange() {
  scheduleReminders();
  const isOver = (item) => item.state === 'refused' && (isUnlinked(item.payload) || isLateSettled(item));
  discardItems(READING_KIND, isOver).catch(reportCrash);
}

function watch() {
  const onCacheChange = ({ action, query: { queryKey } }) => {
    const isMeters = queryKey[2] === 'meters' || queryKey[0] === 'meter-history';
    if (action?.type === 'success' && isMeters) followChange();
  };
  followChange();
  i18n.on('languageChanged', scheduleReminders);
  return [
    queryClient.getQueryCache().subscribe(onCacheChange),
    onMeChange(followChange),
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
