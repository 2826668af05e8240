import { canReschedule } from '@ras/rules/requests';
import { isStaff } from '@ras/rules/roles';
import { formatDate, formatTimeRange } from '../format';
import i18n from '../i18n';
import { aboutApartment } from '../push/words';
import { stepName } from './words';

const t = (key, values) => i18n.t(key, { ns: 'requests', ...values });

// A notification may lie in the tray for days, so it never says "Tomorrow".
const datedVisit = ({ start, end }) => `${formatDate(start)}, ${formatTimeRange(start, end)}`;

export const notificationGroupOf = (requestId) => `request:${requestId}`;

function staffTitle({ kind, status, actor, orderId, emergency }) {
  if (kind === 'opened')
    return status === 'new' && (orderId ? 'newOrder' : emergency ? 'emergency' : 'newRequest');
  if (kind === 'paid') return status === 'new' && 'orderPaid';
  return status === 'cancelled' && actor === 'resident' && (orderId ? 'orderCancelled' : 'requestCancelled');
}

function wordsFor(change, { user, apartments }) {
  const { id, number, kind, actor, status, slot, apartmentId, apartmentNumber, description } = change;
  const dated = slot ? `${datedVisit(slot)}. ${description}` : description;
  const title = isStaff(user.role) && staffTitle(change);
  if (title)
    return {
      title: t(`notify.${title}`, { number: apartmentNumber }),
      body: dated,
      url: `/staff/requests/${id}`,
    };
  const isNews = kind === 'opened' ? actor === 'staff' && status === 'new' : kind !== 'paid';
  if (!isNews || !apartments.some((apartment) => apartment.id === apartmentId)) return null;
  return {
    title: kind === 'opened' ? t('notify.openedForYou', { number }) : stepName(change),
    body: aboutApartment(apartments, apartmentId, canReschedule(status) ? dated : description),
    url: `/requests/${id}`,
  };
}

/** Each step takes the place of the request's earlier notifications. */
export function notifyOfStep(change, { me }) {
  if (!change.kind || !me) return [];
  const group = notificationGroupOf(change.id);
  const words = !change.byViewer && wordsFor(change, me);
  if (!words) return { withdraw: group };
  return [
    { withdraw: group },
    { id: `${group}:${change.position ?? change.kind}`, category: 'requests', ...words },
  ];
}
