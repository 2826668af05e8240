import { useOutboxStore } from '@/stores/outbox';
import { queryClient, updateCached } from '../cache';
import { serverNow } from '../clock';
import { reportCrash } from '../device/crash-reports';
import i18n from '../i18n';
import { getMe, onMeChange } from '../me';
import { meterNotice, metersUrl, planReminders } from '../meters/reminders';
import { holdsValue } from '../meters/standing';
import { dayText, monthText } from '../meters/words';
import { meterHistoryQuery, metersQuery, refreshBoard, refreshMeters, withReading } from '../meters';
import { discardItems, outboxItems } from '../outbox';
import { isLate, READING_KIND, readingKind } from '../portable/reading-kind';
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

function isMeterGone({ apartmentId, meterId }) {
  if (getMe()?.apartments.every(({ id }) => id !== apartmentId)) return true;
  return queryClient.getQueryData(metersQuery(apartmentId).queryKey)?.items.every(({ id }) => id !== meterId);
}

function followChange() {
  scheduleReminders();
  const isStranded = ({ state, payload }) => state === 'refused' && isMeterGone(payload);
  discardItems(READING_KIND, isStranded).catch(reportCrash);
}

function watch() {
  const onCacheChange = ({ action, query: { queryKey } }) => {
    if (action?.type === 'success' && queryKey[2] === 'meters') followChange();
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

const notification = (id, apartmentId, words) => ({
  id,
  category: 'meters',
  url: metersUrl(apartmentId),
  ...words,
});

export default {
  events: {
    'meters.changed': refreshMeters,
    'meters.reviewed': refreshMeters,
    'meters.reminded': refreshBoard,
    'building.changed': refreshBoard,
  },
  notifications: {
    'meters.reminder': ({ apartmentId, closesOn }, { seq }) =>
      notification(`meters:${seq}`, apartmentId, meterNotice('asked', { day: dayText(closesOn) })),
    'meters.reviewed': ({ apartmentId, period, outcome }, { seq }) =>
      notification(`meters:${seq}`, apartmentId, meterNotice(outcome, { month: monthText(period) })),
  },
  outbox: { [READING_KIND]: { ...readingKind, afterStep: showAnswer } },
  prefetch: ({ me }) => Promise.all(me.apartments.map(prefetchApartment)),
  watch,
};
