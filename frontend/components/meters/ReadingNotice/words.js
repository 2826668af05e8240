import { holdsValue } from '@/services/delivery/reading-kind';
import { errorText } from '@/services/format';
import { deadlineOf, isSuperseded } from '@/services/meters/standing';
import { dateText, dayText, dialText, monthText, refusalText } from '@/services/meters/words';

function whyWaiting(t, item, { windows, now }) {
  if (item.serverFailed) return t('unsentServerFault');
  const deadline = deadlineOf(item, windows, now);
  if (!deadline) return t('unsentPastDeadline');
  return t('unsent', { day: dayText(deadline.closesOn), date: dateText(deadline.closesOn) });
}

function whyRefused(t, item, meter) {
  if (holdsValue(item)) return refusalText(item.error, meter);
  return t('late', { month: monthText(item.payload.period) });
}

/** What became of a value that doesn't count yet, as a `Notice`'s props, or null. */
export function fateOf(t, { meter, unsent, hasRefusal, disputed }, home) {
  if (!unsent && !disputed) return null;
  const { value: given, period } = unsent?.payload ?? disputed;
  const number = dialText(given, meter);
  const value = period === meter.period ? number : t('valueFor', { value: number, month: monthText(period) });
  if (!unsent) return { tone: 'info', title: t('reviewValue', { value }), text: t('review') };
  if (isSuperseded(unsent))
    return { tone: 'info', title: t('supersededValue', { value }), text: t('errors.superseded') };
  if (hasRefusal)
    return { tone: 'danger', title: t('refusedValue', { value }), text: whyRefused(t, unsent, meter) };
  if (unsent.state === 'sending') return null;
  const icon = unsent.serverFailed ? 'time' : 'cloud-offline';
  return { tone: 'warning', icon, title: t('unsentValue', { value }), text: whyWaiting(t, unsent, home) };
}

export const photoText = (t, item) =>
  item.state === 'refused'
    ? t('photoFailed', { reason: errorText(item.error, 'photos') })
    : t('photoWaiting');
