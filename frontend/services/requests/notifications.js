import { isStaff } from '@ras/rules/roles';
import { formatDate, formatTimeRange } from '../format';
import i18n from '../i18n';

const t = (key, values) => i18n.t(key, { ns: 'requests', ...values });

// A notification may lie in the tray for days, so it never says "Tomorrow".
const datedVisit = ({ start, end }) => `${formatDate(start)}, ${formatTimeRange(start, end)}`;

export const notificationGroupOf = (requestId) => `request:${requestId}`;

function wordsFor({ id, kind, status, orderId, apartmentId, apartmentNumber }, me) {
  if (kind === 'opened') {
    if (!isStaff(me.user.role) || status !== 'new') return null;
    const title = t(orderId ? 'notify.newOrder' : 'notify.newRequest', { number: apartmentNumber });
    return { title, url: `/staff/requests/${id}` };
  }
  if (!me.apartments.some((apartment) => apartment.id === apartmentId)) return null;
  return { title: t(`steps.${kind === 'rescheduled' ? kind : status}`), url: `/requests/${id}` };
}

/** Each step takes the place of the request's earlier notifications. */
export function notifyOfStep(change, { me }) {
  if (!change.kind || !me) return [];
  const group = notificationGroupOf(change.id);
  const words = !change.byViewer && wordsFor(change, me);
  if (!words) return { withdraw: group };
  const showsVisit = change.slot && ['new', 'scheduled'].includes(change.status);
  const body = showsVisit ? `${datedVisit(change.slot)}. ${change.description}` : change.description;
  return [{ withdraw: group }, { id: `${group}:${change.position}`, category: 'requests', body, ...words }];
}
