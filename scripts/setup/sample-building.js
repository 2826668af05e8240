import { seedBuilding } from '../../backend/demo/seed.js';
import { readConfig } from '../../backend/platform/config.js';
import { openContext } from '../../backend/platform/context.js';
import { createLog } from '../../backend/platform/log.js';
import { changeSettings } from '../../backend/platform/settings.js';

export async function withContext(env, work) {
  const context = await openContext(readConfig(env), createLog('error'));
  return work(context).finally(context.close);
}

export const openMeterWindow = ({ write }) =>
  write((tx) => changeSettings(tx, { meterWindowStart: 1, meterWindowEnd: 31 }));

export async function makeSampleBuilding(context, size) {
  await openMeterWindow(context);
  return seedBuilding(context, size);
}
