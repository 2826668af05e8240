import { startBuilding } from './building.js';
import { setClock } from './clock.js';
import { meterMaker } from './meters.js';

export const JANUARY = '2027-01-01';
export const FEBRUARY = '2027-02-01';

export const goTo = (date) => setClock(`${date}T09:00:00Z`);

/** A building on 20 January with one resident and their meter. */
export async function startWithMeter(t, fields, options) {
  const building = await startBuilding(t, options);
  const resident = await building.addResident();
  const addMeter = meterMaker(building.manager, resident);
  return { ...building, resident, addMeter, meter: await addMeter(fields) };
}
