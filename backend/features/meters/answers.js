import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, orNull } from '../../platform/http/schemas.js';

const amount = { ...string, description: 'A number with three decimals, as 125.000' };
const warnings = many(object({ code: string, 'suggestion?': amount, 'otherMeterId?': string }));

const VALUE = {
  value: amount,
  date: string,
  period: string,
  source: { ...string, description: 'start, app, phone, paper, file, interim, or the kind of the entry' },
  createdAt: moment,
  userId: orNull(string),
  author: orNull(object({ role: string, 'phone?': orNull(string) })),
};
const value = object(VALUE);

const ENTRY = {
  id: string,
  kind: { ...string, description: 'reading, correction, replacement or handover' },
  meterId: string,
  ...VALUE,
  enteredAt: moment,
  replaced: flag,
  'status?': { ...string, description: 'accepted or rejected' },
  'rejectReason?': orNull({ ...string, description: 'window_closed, superseded, below_last or above_limit' }),
  'photoKey?': orNull(string),
  'warnings?': warnings,
  'review?': orNull({ ...string, description: 'confirmed, taken or dismissed' }),
  'reason?': orNull(string),
  'finalValue?': amount,
  'oldSerial?': string,
  'serial?': string,
};
export const entry = object(ENTRY);
export const acceptedReading = object({ ...ENTRY, 'use?': amount });

const MONTH = {
  period: string,
  device: object({ serial: string, generation: whole }),
  opening: value,
  previous: value,
  useBefore: amount,
  current: orNull(
    object({
      ...VALUE,
      use: amount,
      days: whole,
      readingId: orNull(string),
      photoKey: orNull(string),
      warnings,
    }),
  ),
  lastSentPeriod: { ...string, description: 'The last earlier period with a value; a replacement is none' },
  waiting: orNull(entry),
  valuesVersion: string,
};

const DETAILS = {
  id: string,
  apartmentId: string,
  type: string,
  unit: string,
  serial: string,
  location: string,
  wholeDigits: whole,
  decimalDigits: whole,
  verifyBy: orNull(string),
  generation: whole,
  firstPeriod: string,
  retiredAt: orNull(moment),
  version: string,
};

export const meter = object({
  ...DETAILS,
  lastValue: amount,
  lastAt: string,
  last: value,
  ...MONTH,
  later: many(object(MONTH)),
  usage: many(object({ period: string, use: amount, days: whole, date: string })),
});

export const history = object({
  months: many(
    object({ ...MONTH, use: orNull(amount), days: whole, value: orNull(amount), entries: many(entry) }),
  ),
});

export const boardApartment = object({
  id: string,
  number: string,
  entrance: orNull(whole),
  phones: many(string),
  meters: many(
    object({
      ...DETAILS,
      shownType: string,
      ...MONTH,
      suspicious: flag,
      late: orNull(entry),
      exported: {
        ...orNull(object({ value: orNull(amount), use: orNull(amount) })),
        description: 'What the last export held, where that has changed since',
      },
    }),
  ),
});

export const WINDOW = { period: string, opensOn: string, closesOn: string };
