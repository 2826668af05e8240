import { randomUUID } from 'node:crypto';

function callsFor(meter, { manager, resident }) {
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

/** Gives `addMeter(fields, owner)`, which adds a cold water meter at 120.500 and gives it with calls about it. */
export function meterMaker(manager, resident) {
  let serials = 0;
  return async (fields, owner = resident) => {
    const meter = await manager.post(`/apartments/${owner.apartment.id}/meters`, {
      type: 'cold_water',
      serial: `0045120${++serials}`,
      lastValue: '120.500',
      lastAt: '2026-12-20',
      ...fields,
    });
    return callsFor(meter, { manager, resident: owner });
  };
}

export async function fetchExport(person) {
  const { headers } = await person.request('GET', '/readings/export?format=csv');
  return { id: headers.get('x-export-id') };
}

/** Exports as the app does, which tells the server once it has saved the file. */
export async function saveExport(person) {
  const { id } = await fetchExport(person);
  await person.post(`/readings/exports/${id}/saved`);
  return { id };
}
