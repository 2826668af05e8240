import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, orNull } from '../../platform/http/schemas.js';

const address = { apartmentId: orNull(string), threadUserId: orNull(string) };

export const message = object({
  id: string,
  ordinal: whole,
  ...address,
  apartmentNumber: orNull(string),
  senderId: string,
  fromStaff: flag,
  text: string,
  photoKey: orNull(string),
  sentAt: moment,
  readAt: orNull(moment),
  clientId: string,
  'senderPhone?': { ...orNull(string), description: 'For staff only' },
});

export const inboxThread = object({
  id: string,
  ...address,
  apartmentNumber: orNull(string),
  phone: orNull(string),
  unanswered: flag,
  unread: whole,
  last: object({ text: string, photoKey: orNull(string), sentAt: moment, fromStaff: flag }),
});

export const person = object({
  id: string,
  phone: string,
  blocked: flag,
  apartments: many(object({ id: string, number: string, kind: string })),
});
