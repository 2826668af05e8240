import { formatPhone } from '@ras/rules/phone';
import { isStaff } from '@ras/rules/roles';
import { isForeground } from '../device/foreground';
import i18n from '../i18n';
import { PushService } from '../push';
import { aboutApartment } from '../push/words';
import { isOwnThread, staffPathOf, threadIdOf } from './threads';

const BODY_LENGTH = 200;
const threadsOnScreen = new Set();

export const notificationIdOf = (threadId) => `chat:${threadId}`;

/** Takes a thread's notifications away, and raises no new ones until the returned function is called. */
export function silenceThread(threadId) {
  threadsOnScreen.add(threadId);
  PushService.dismiss(notificationIdOf(threadId));
  return () => threadsOnScreen.delete(threadId);
}

function headingOf({ fromStaff, apartmentId, apartmentNumber, senderPhone }) {
  if (fromStaff) return i18n.t('roles.dispatcher');
  return apartmentId ? i18n.t('apartment', { number: apartmentNumber }) : formatPhone(senderPhone);
}

/** Everyone hears of their own threads, and staff also of residents' messages that no colleague has read. */
export function notificationOf(message, { me, userId }) {
  const threadId = threadIdOf(message);
  if (message.senderId === userId || (isForeground() && threadsOnScreen.has(threadId))) return null;
  const isWork = isStaff(me?.user.role) && (me.apartments.length === 0 || !isOwnThread(me, message));
  if (isWork && (message.fromStaff || message.readAt)) return null;
  const text = message.text.slice(0, BODY_LENGTH) || i18n.t('photos:photo');
  return {
    id: `${notificationIdOf(threadId)}:${message.id}`,
    category: 'chat',
    title: headingOf(message),
    body: message.fromStaff && me ? aboutApartment(me.apartments, message.apartmentId, text) : text,
    url: isWork ? staffPathOf(message) : `/chat?thread=${threadId}`,
  };
}
