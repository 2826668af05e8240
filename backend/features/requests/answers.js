import { REQUEST_CATEGORIES, REQUEST_STATUSES } from '@ras/rules/requests';
import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, oneOf, orNull } from '../../platform/http/schemas.js';
import { orderAnswer } from '../orders/api.js';

const category = oneOf(REQUEST_CATEGORIES);
const status = oneOf(REQUEST_STATUSES);
const visit = orNull(object({ start: moment, end: moment }));
const staffOnlyPhone = { 'phone?': { ...orNull(string), description: 'For staff only' } };

const requestFields = {
  id: string,
  number: whole,
  apartmentId: string,
  apartmentNumber: string,
  userId: string,
  byStaff: { ...flag, description: "Staff opened it on the apartment's behalf" },
  authorGone: { ...flag, description: 'The resident who opened it has deleted their account' },
  category,
  description: string,
  photoKeys: many(string),
  emergency: flag,
  slotId: orNull(string),
  slot: visit,
  status,
  missed: { ...flag, description: 'Its slot began before it was confirmed' },
  orderId: orNull(string),
  order: orNull(orderAnswer),
  canRate: flag,
  stars: orNull(whole),
  version: string,
  createdAt: moment,
  changedAt: moment,
  ...staffOnlyPhone,
};

const step = object({
  kind: oneOf(['opened', 'moved', 'rescheduled']),
  status,
  slot: visit,
  userId: orNull(string),
  actor: oneOf(['resident', 'staff', 'server']),
  at: moment,
  ...staffOnlyPhone,
});

export const listedRequest = object(requestFields);
export const wholeRequest = object({
  ...requestFields,
  history: many(step),
  'residentPhones?': { ...many(string), description: "For staff: the apartment's linked phones" },
});

export const slotFields = {
  id: string,
  start: moment,
  end: moment,
  category,
  capacity: whole,
  booked: whole,
  version: string,
};
export const slot = object(slotFields);
