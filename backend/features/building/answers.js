import { ROLES, RESIDENCY_KINDS } from '@ras/rules/roles';
import { many, moment, number, string, whole } from '../../platform/http/answers.js';
import { flag, object, oneOf, orNull } from '../../platform/http/schemas.js';
import { bankAnswer } from '../../platform/payments/bank-details.js';

const userFields = { id: string, phone: string, role: oneOf(ROLES), createdAt: moment };
export const userAnswer = object(userFields);
export const staffAnswer = object({ ...userFields, hasSignedIn: flag, version: string });

export const settingsAnswer = object({
  associationName: string,
  contactText: string,
  emergencyPhone: string,
  privacyUrl: string,
  timeZone: string,
  timeZoneName: object({ ru: string, en: string }),
  utcOffsetMinutes: whole,
  meterWindowStart: whole,
  meterWindowEnd: whole,
  bank: bankAnswer,
  appUrl: orNull(string),
  paymentsEnabled: flag,
  version: string,
});

const apartmentFields = {
  id: string,
  number: { ...string, description: 'As 12а. Other premises start with their kind: м/м 12, клад. 3, н/п IV' },
  entrance: orNull(whole),
  areaM2: orNull(number),
  accountNo: string,
};
const linkFields = { kind: oneOf(RESIDENCY_KINDS), linkedAt: moment };

export const linkAnswer = object({
  apartmentId: string,
  userId: string,
  phone: string,
  name: string,
  ...linkFields,
  hasSignedIn: flag,
  version: string,
});

export const apartmentAnswer = object({
  ...apartmentFields,
  residents: many(linkAnswer),
  hasApp: { ...flag, description: 'Someone who is linked to it now has signed in' },
  version: string,
});

export const reachAnswer = object({ apartments: whole, withApp: whole, withPhone: whole, textsSetUp: flag });

// What other features add through the hook `describeViewer`.
const counts = {
  unreadNews: whole,
  chats: many(
    object({ apartmentId: orNull(string), threadUserId: orNull(string), unread: whole, empty: flag }),
  ),
  unreadMessages: whole,
  'unreadInbox?': whole,
  'refundsDue?': whole,
  'unmatchedPayments?': whole,
};

export const viewerAnswer = object({
  user: userAnswer,
  apartments: many(object({ ...apartmentFields, ...linkFields })),
  settings: settingsAnswer,
  ...counts,
});
