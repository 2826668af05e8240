// These tests hold the routes, field names and statuses that operators' scripts rely on.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { startBuilding } from '../../testing/building.js';
import { STAND_IN } from '../../testing/money.js';

export const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
export const JANUARY = '2027-01-01';

/** Every field of `expected` must be there: equal to it, matching it, or of that type. */
export function assertHas(actual, expected, path = 'answer') {
  if (expected instanceof RegExp) assert.match(actual, expected, path);
  else if (typeof expected === 'function') assert.equal(actual?.constructor, expected, path);
  else if (expected === null || typeof expected !== 'object') assert.equal(actual, expected, path);
  else {
    if (Array.isArray(expected)) assert.equal(actual.length, expected.length, `${path}.length`);
    for (const key of Object.keys(expected)) assertHas(actual[key], expected[key], `${path}.${key}`);
  }
  return actual;
}

export const statusOf = async (person, ...call) => (await person.request(...call)).status;
export const withId = (fields) => ({ clientId: randomUUID(), ...fields });

/** Creates a thing, and checks that the answer has its fields and that a repeat gets the same. */
export async function create(person, path, { clientId, ...fields }, further) {
  const thing = assertHas(await person.post(path, { clientId, ...fields }), {
    id: String,
    ...fields,
    ...further,
  });
  if (clientId) assert.deepEqual(await person.post(path, { clientId, ...fields }), thing);
  return thing;
}

export async function start(t) {
  const building = await startBuilding(t, { env: STAND_IN });
  const { manager } = building;
  const fields = { number: '12', areaM2: 54.3, accountNo: '000712', entrance: 2 };
  const apartment = await create(manager, '/apartments', fields);
  return { building, manager, resident: await building.addResident(apartment), apartmentId: apartment.id };
}
