import { meterMaker } from '../../backend/testing/meters.js';

export const group = (within, name) => within.getByRole('group', { name, exact: true });
export const choose = (page, name) => page.getByRole('radio', { name }).click();
export const dialog = (page) => page.getByRole('dialog').last();

export async function furnish(building, ...meters) {
  const resident = await building.addResident();
  const addMeter = meterMaker(building.manager, resident);
  const added = [];
  for (const fields of meters) added.push(await addMeter(fields));
  return [resident, ...added];
}

export async function dictate(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

/** Closes January's window, which has been open until now. */
export const closeWindow = ({ manager }) => manager.patch('/settings', { meterWindowEnd: 18 });
