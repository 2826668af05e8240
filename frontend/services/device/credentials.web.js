import { onOtherTabWrite } from './tabs';

const KEY = 'session';

export const clearCredentials = async () => localStorage.removeItem(KEY);
export const saveCredentials = async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials));
export const loadCredentials = async () => JSON.parse(localStorage.getItem(KEY));

// Tabs share one sign-in. When another tab changes it, this one starts again as that user, or as nobody.
onOtherTabWrite(KEY, () => window.location.reload());
