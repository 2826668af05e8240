import { formatDate, formatRange } from '../format';
import i18n from '../i18n';

export const TRADE_ICONS = { plumbing: 'water', electrical: 'flash', other: 'hammer' };

export const STATUS_TONES = {
  new: 'info',
  scheduled: 'brand',
  in_progress: 'warning',
  done: 'neutral',
  cancelled: 'neutral',
};

export const isUnpaid = ({ order }) => order?.status === 'awaiting_payment';

export const categoryName = (category) => i18n.t(`requests:categories.${category}`);

export const categoryOptions = () =>
  Object.entries(TRADE_ICONS).map(([value, icon]) => ({ value, icon, label: categoryName(value) }));

export const titleOf = ({ order, category }) => order?.title ?? categoryName(category);

export const detailsOf = ({ order, description }) => (order ? order.comment : description);

export const slotText = (slot, now) =>
  slot ? formatRange(slot.start, slot.end, now) : i18n.t('requests:noSlot');

export const visitOf = ({ slot, order }, now) =>
  order && !slot ? i18n.t('requests:orderedFor', { date: formatDate(order.date) }) : slotText(slot, now);

export const statusOf = (request) =>
  isUnpaid(request)
    ? { label: i18n.t('requests:awaitingPayment'), tone: 'warning' }
    : { label: i18n.t(`requests:statuses.${request.status}`), tone: STATUS_TONES[request.status] };
