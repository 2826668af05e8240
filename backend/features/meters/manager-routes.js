import { METER_LIMITS } from '@ras/rules/meter';
import { METER_TYPES } from '@ras/rules/reading';
import { scope } from '../../platform/access/rules.js';
import { date, filledText, id, month, oneOf, text, uuid } from '../../platform/http/schemas.js';
import { once } from '../../platform/once.js';
import { correctReplacement, correctValue, replaceMeter } from './changes.js';
import { loadApartmentMeters } from './entries.js';
import { deviceFields, entryScope, generation, serial, value } from './fields.js';
import { changeMeter, createMeter, retireMeter } from './meters.js';
import { presentMeters } from './present.js';

const type = oneOf(METER_TYPES);
const details = { 'location?': text(METER_LIMITS.location), ...deviceFields };

export function managerRoutes({ write }, calendarOf) {
  const answeringWithMeter = (change) => async (request) => {
    const calendar = await calendarOf();
    return write(async (tx) => {
      const meter = await change(tx, request, calendar);
      const all = await loadApartmentMeters(tx, meter.apartmentId, calendar.latest);
      const loaded = all.filter((one) => one.meter.id === meter.id);
      return (await presentMeters(tx, request.viewer, loaded, calendar.latest))[0];
    });
  };

  const recordedOnce =
    (purpose, change) =>
    async ({ viewer, row, body }) => {
      const calendar = await calendarOf();
      return write((tx) =>
        once(tx, { viewer, clientId: body.clientId, purpose }, () =>
          change(tx, { viewer, calendar, id: row.id }, body),
        ),
      );
    };

  return {
    'POST /apartments/:id/meters': {
      summary: 'Add a meter with its starting value',
      role: 'manager',
      scope: scope.row('apartments'),
      body: { type, serial, lastValue: value, 'lastAt?': date, ...details },
      handler: answeringWithMeter((tx, { row, body }, calendar) =>
        createMeter(tx, calendar, { ...body, apartmentId: row.id }),
      ),
    },
    'PATCH /meters/:id': {
      summary: "Change a meter's details; its values change only by a correction",
      role: 'manager',
      scope: scope.row('meters'),
      body: { 'type?': type, 'serial?': serial, ...details },
      handler: answeringWithMeter((tx, { row, body }) => changeMeter(tx, row.id, body)),
    },
    'DELETE /meters/:id': {
      summary: 'Take a meter out of use; the values that it has stay in their periods',
      role: 'manager',
      scope: scope.row('meters'),
      handler: ({ row }) => write((tx) => retireMeter(tx, row)),
    },
    'POST /meters/:id/corrections': {
      summary: "Set a period's value at any time, with a reason; `readingId` takes a late reading",
      role: 'manager',
      scope: scope.row('meters'),
      body: {
        clientId: uuid,
        value,
        reason: filledText(METER_LIMITS.reason),
        'period?': month,
        'readingId?': id,
      },
      handler: recordedOnce('correction', correctValue),
    },
    'POST /meters/:id/replacements': {
      summary: "Replace the device, with its final value and the new one's first",
      role: 'manager',
      scope: scope.row('meters'),
      body: {
        clientId: uuid,
        finalValue: value,
        firstValue: value,
        serial,
        'generation?': generation,
        ...deviceFields,
      },
      handler: recordedOnce('replacement', replaceMeter),
    },
    'POST /replacements/:id/corrections': {
      summary: "Mend a replacement's final and first values",
      role: 'manager',
      scope: entryScope('replacement'),
      body: { clientId: uuid, finalValue: value, firstValue: value },
      handler: recordedOnce('correction', correctReplacement),
    },
  };
}
