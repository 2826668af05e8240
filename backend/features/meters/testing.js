import { randomUUID } from 'node:crypto';
import { startBuilding } from '../../testing/building.js';
import { setClock } from '../../testing/clock.js';

export const JANUARY = '2027-01-01';
export const FEBRUARY = '2027-02-01';

export const goTo = (date) => setClock(`${date}T09:00:00Z`);

/** Calls about one meter. Each takes the person first, or acts as the `manager` or `resident` given here. */
export function callsFor(meter, { manager, resident }) {
  const path = `/meters/${meter.id}`;
  const withId = (fields) => ({ clientId: randomUUID(), ...fields });
  const listed = async (person = resident) =>
    (await person.get(`/apartments/${meter.apartmentId}/meters`)).items.find(({ id }) => id === meter.id);
  return {
    ...meter,
    path,
    listed,
    send: (value, more, person = resident) => person.post(`${path}/readings`, withId({ value, ...more })),
    refused: (expected, value, more, person = resident) =>
      person.refused(expected, 'POST', `${path}/readings`, withId({ value, ...more })),
    readings: async (person = resident) => (await person.get(`${path}/readings`)).items,
    month: async (period, person = resident) =>
      (await person.get(`${path}/history`)).months.find((month) => month.period === period),
    correct: (value, more) =>
      manager.post(`${path}/corrections`, withId({ value, reason: 'By the photo', ...more })),
    replace: (finalValue, firstValue, more) =>
      manager.post(`${path}/replacements`, withId({ finalValue, firstValue, serial: 'NEW-1', ...more })),
  };
}

/** A building on 20 January with one resident and their cold water meter at 120.500. */
export async function startWithMeter(t, fields, options) {
  const building = await startBuilding(t, options);
  const { manager } = building;
  const resident = await building.addResident();
  let serials = 0;

  async function addMeter(own, owner = resident) {
    const meter = await manager.post(`/apartments/${owner.apartment.id}/meters`, {
      type: 'cold_water',
      serial: `0045120${++serials}`,
      lastValue: '120.500',
      lastAt: '2026-12-20',
      ...own,
    });
    return callsFor(meter, { manager, resident: owner });
  }

  return { ...building, resident, addMeter, meter: await addMeter(fields) };
}
