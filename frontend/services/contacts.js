import { create } from 'zustand';
import { onCached } from './cache';
import { buildingSettings } from './clock';
import { ME_KEY, SETTINGS_KEY } from './keys';
import { keepIfPossible, readIfPossible } from './storage';

const KEY = 'contacts';

export const useKeptContacts = create(() => undefined);

function keep() {
  const { associationName, contactText, emergencyPhone } = buildingSettings() ?? {};
  const contacts = { associationName, contactText, emergencyPhone };
  if (JSON.stringify(contacts) === JSON.stringify(useKeptContacts.getState())) return;
  useKeptContacts.setState(contacts, true);
  keepIfPossible(KEY, contacts);
}

/** The cache belongs to an account, but Phone entry must offer the emergency number with no signal too. */
export async function keepContacts() {
  for (const queryKey of [ME_KEY, SETTINGS_KEY]) onCached(queryKey, keep);
  const kept = await readIfPossible(KEY);
  if (kept && !useKeptContacts.getState()) useKeptContacts.setState(kept, true);
}
