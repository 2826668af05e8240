import { onCached, queryClient } from './cache';
import { buildingSettings } from './clock';
import { meQuery, settingsQuery } from './me';
import { readJson, writeJson } from './storage';

const KEY = 'contacts';

function keep() {
  const { associationName, contactText, emergencyPhone } = buildingSettings() ?? {};
  writeJson(KEY, { associationName, contactText, emergencyPhone }).catch(() => {});
}

/** The cache belongs to an account, but Phone entry must offer the emergency number with no signal too. */
export async function keepContacts() {
  const kept = await readJson(KEY).catch(() => null);
  if (kept && !queryClient.getQueryData(settingsQuery.queryKey)) {
    queryClient.setQueryData(settingsQuery.queryKey, kept, { updatedAt: 1 });
  }
  for (const { queryKey } of [meQuery, settingsQuery]) onCached(queryKey, keep);
  if (buildingSettings()) keep();
}
