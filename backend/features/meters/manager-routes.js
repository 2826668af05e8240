import { METER_LIMITS } from '@ras/rules/meter';
import { METER_TYPES, METER_UNITS } from '@ras/rules/meter-kinds';
import { scope } from '../../platform/access/rules.js';
import { nothing } from '../../platform/http/answers.js';
import {
  date,
  editing,
  filledText,
  flag,
  id,
  month,
  oneOf,
  repeatable,
  text,
} from '../../platform/http/schemas.js';
import { entry, meter } from './answers.js';
import { correctValue } from './changes.js';
import { deviceFields, entryScope, generation, serial, value } from './fields.js';
import { loadMeter } from './load.js';
import { correctReplacement, replaceMeter } from './marks.js';
import { changeMeter, createMeter, retireMeter } from './meters.js';
import { presentMeters } from './present.js';

const type = oneOf(METER_TYPES);
const details = {
  'unit?': oneOf(Object.keys(METER_UNITS)),
  'location?': text(METER_LIMITS.location),
  ...deviceFields,
};
const dialValues = {
  finalValue: value,
  firstValue: value,
  'belowReading?': { ...flag, description: "Confirms a final value below the month's reading" },
};

export function managerRoutes({ write, writeOnce }, calendarOf) {
  const recordedOnce = (purpose, change) => async (request) => {
    const { viewer, row, body } = request;
    const calendar = await calendarOf();
    const { clientId: _clientId, ...fields } = body;
    return writeOnce(request, purpose, (tx) => change(tx, { viewer, calendar, id: row.id }, fields));
  };

  const answeringWithMeter = (change) =>
    recordedOnce('meter', async (tx, target, fields) => {
      const { latest } = target.calendar;
      const changed = await change(tx, target, fields);
      return (
        await presentMeters(tx, target.viewer, [await loadMeter(tx, changed.id, latest)], { latest })
      )[0];
    });

  return {
    'POST /apartments/:id/meters': {
      summary: 'Add a meter with its starting value',
      role: 'manager',
      scope: scope.row('apartments'),
      body: { ...repeatable, type, serial, lastValue: value, 'lastAt?': date, ...details },
      returns: meter,
      handler: answeringWithMeter((tx, { id: apartmentId, calendar }, fields) =>
        createMeter(tx, calendar, { ...fields, apartmentId }),
      ),
    },
    'PATCH /meters/:id': {
      summary: "Change a meter's details; its values change only by a correction",
      role: 'manager',
      scope: scope.row('meters'),
      body: { ...editing, 'type?': type, 'serial?': serial, ...details },
      returns: meter,
      handler: answeringWithMeter((tx, target, fields) => changeMeter(tx, target.id, fields)),
    },
    'DELETE /meters/:id': {
      summary: 'Take a meter out of use; the values that it has stay in their periods',
      role: 'manager',
      scope: scope.row('meters'),
      returns: nothing,
      handler: ({ row }) => write((tx) => retireMeter(tx, row)),
    },
    'POST /meters/:id/corrections': {
      summary:
        "Set a period's value at any time, with a reason; `readingId` takes a waiting reading, and `version` is the month's `valuesVersion`",
      role: 'manager',
      scope: scope.row('meters'),
      body: {
        ...editing,
        value,
        reason: filledText(METER_LIMITS.reason),
        'period?': month,
        'readingId?': id,
      },
      returns: entry,
      handler: recordedOnce('correction', correctValue),
    },
    'POST /meters/:id/replacements': {
      summary: "Replace the device, with its final value and the new one's first",
      role: 'manager',
      scope: scope.row('meters'),
      body: {
        ...editing,
        ...dialValues,
        serial,
        'generation?': generation,
        ...deviceFields,
      },
      returns: entry,
      handler: recordedOnce('replacement', replaceMeter),
    },
    'POST /replacements/:id/corrections': {
      summary: "Mend a replacement's final and first values",
      role: 'manager',
      scope: entryScope('replacement'),
      body: { ...repeatable, ...dialValues },
      returns: entry,
      handler: recordedOnce('correction', correctReplacement),
    },
  };
}
