const KEY = 'session';

export const clearCredentials = async () => localStorage.removeItem(KEY);
export const saveCredentials = async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials));
export const loadCredentials = async () => JSON.parse(localStorage.getItem(KEY));
