import { isMissed } from '@ras/rules/requests';
import { formatDate, formatRange } from '../format';
import i18n from '../i18n';

const TRADE_ICONS = { plumbing: 'water', electrical: 'flash', other: 'hammer' };

const STATUS_TONES = { new: 'info', scheduled: 'brand', in_progress: 'warning' };

/** A newer server may send a value that this app has no word for. */
export const wordFor = (group, value) => i18n.t([`requests:${group}.${value}`, 'unknownValue']);

export const toneOf = (status) => STATUS_TONES[status] ?? 'neutral';

export const iconOf = ({ order, category }) => (order ? 'sparkles' : (TRADE_ICONS[category] ?? 'construct'));

export const isUnpaid = ({ order }) => order?.status === 'awaiting_payment';

export const categoryName = (category) => wordFor('categories', category);

export const categoryOptions = () =>
  Object.entries(TRADE_ICONS).map(([value, icon]) => ({ value, icon, label: categoryName(value) }));

export const numberOf = ({ number }) => i18n.t('requests:number', { number });

export const titleOf = ({ order, category }) => order?.title ?? categoryName(category);

export const detailsOf = ({ order, description }) => (order ? order.comment : description);

export const stepName = ({ kind, status }) => wordFor('steps', kind === 'rescheduled' ? kind : status);

export const slotText = (slot, now) =>
  slot?.start ? formatRange(slot.start, slot.end, now) : i18n.t('requests:noSlot');

export const visitOf = ({ slot, order }, now) =>
  order && !slot ? i18n.t('requests:orderedFor', { date: formatDate(order.date) }) : slotText(slot, now);

export function statusOf(request, now) {
  if (isUnpaid(request)) return { label: i18n.t('requests:awaitingPayment'), tone: 'warning' };
  if (isMissed(request, now)) return { label: i18n.t('requests:missed.status'), tone: 'danger' };
  return { label: wordFor('statuses', request.status), tone: toneOf(request.status) };
}
