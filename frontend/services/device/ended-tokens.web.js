const KEY = 'ended-tokens';

export const loadEndedTokens = async () => JSON.parse(localStorage.getItem(KEY)) ?? [];

export const saveEndedTokens = async (tokens) =>
  tokens.length > 0 ? localStorage.setItem(KEY, JSON.stringify(tokens)) : localStorage.removeItem(KEY);
