import { errorText } from '@/services/format';
import { deadlineOf } from '@/services/meters/standing';
import { dayText, monthText, refusalText } from '@/services/meters/words';
import { isLate } from '@/services/delivery/reading-kind';

/** What became of a value that is still on the phone. */
export function unsentText(t, { meter, unsent }, { windows, now }) {
  if (isLate(unsent)) return t('late', { month: monthText(unsent.payload.period) });
  if (unsent.state === 'refused') return refusalText(unsent.error, meter);
  if (unsent.state === 'sending') return null;
  const deadline = deadlineOf(unsent, windows, now);
  return deadline ? t('unsent', { day: dayText(deadline.closesOn) }) : t('unsentPastDeadline');
}

export const photoText = (t, item) =>
  item.state === 'refused'
    ? t('photoFailed', { reason: errorText(item.error, 'photos') })
    : t('photoWaiting');
