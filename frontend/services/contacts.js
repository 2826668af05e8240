import { create } from 'zustand';
import { onCached } from './cache';
import { buildingSettings } from './clock';
import { meQuery, settingsQuery } from './me';
import { readJson, writeJson } from './storage';

const KEY = 'contacts';

export const useKeptContacts = create(() => undefined);

function keep() {
  const { associationName, contactText, emergencyPhone } = buildingSettings() ?? {};
  const contacts = { associationName, contactText, emergencyPhone };
  if (JSON.stringify(contacts) === JSON.stringify(useKeptContacts.getState())) return;
  useKeptContacts.setState(contacts, true);
  writeJson(KEY, contacts).catch(() => {});
}

/** The cache belongs to an account, but Phone entry must offer the emergency number with no signal too. */
export async function keepContacts() {
  for (const { queryKey } of [meQuery, settingsQuery]) onCached(queryKey, keep);
  const kept = await readJson(KEY).catch(() => null);
  if (kept && !useKeptContacts.getState()) useKeptContacts.setState(kept, true);
}
