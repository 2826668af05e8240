import { METER_LIMITS } from '@ras/rules/meter';
import { MAX_DECIMAL_DIGITS, MAX_WHOLE_DIGITS } from '@ras/rules/reading';
import { LRUCache } from 'lru-cache';
import { canSee, scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { date, filledText, integer, orNull } from '../../platform/http/schemas.js';
import { findEntry } from './entries.js';

// Any text is let through, so that the value's own rule can say what is wrong with it.
export const value = { anyOf: [{ type: 'string' }, { type: 'number' }] };
export const serial = filledText(METER_LIMITS.serial);
export const generation = integer(0, Number.MAX_SAFE_INTEGER);
export const deviceFields = {
  'wholeDigits?': integer(METER_LIMITS.minWholeDigits, MAX_WHOLE_DIGITS),
  'decimalDigits?': integer(0, MAX_DECIMAL_DIGITS),
  'verifyBy?': orNull(date),
};

export async function visibleEntry(db, viewer, id, kind) {
  const entry = await findEntry(db, id, kind);
  return entry && canSee(viewer, entry.apartmentId, entry.createdAt) ? entry : null;
}

export const entryScope = (kind) =>
  scope.custom('apartment', (db, { viewer, params }) => visibleEntry(db, viewer, params.id, kind));

/** As `scope.row('meters')`, giving only the id. A meter never changes its apartment, so that is looked up once. */
export function meterIdScope() {
  const apartmentIds = new LRUCache({ max: 20_000 });
  return scope.custom('apartment', async (db, { viewer, params: { id } }) => {
    if (!apartmentIds.has(id)) apartmentIds.set(id, (await findRow(db, 'meters', id))?.apartmentId);
    const apartmentId = apartmentIds.get(id);
    return apartmentId && canSee(viewer, apartmentId) ? { id } : null;
  });
}
