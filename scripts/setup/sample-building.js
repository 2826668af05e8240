import { seedBuilding } from '../../backend/demo/seed.js';
import { changeSettings } from '../../backend/platform/settings.js';

export const openMeterWindow = ({ write }) =>
  write((tx) => changeSettings(tx, { meterWindowStart: 1, meterWindowEnd: 31 }));

export async function makeSampleBuilding(context, size) {
  await openMeterWindow(context);
  return seedBuilding(context, size);
}
