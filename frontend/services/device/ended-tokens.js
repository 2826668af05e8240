import * as SecureStore from 'expo-secure-store';

const KEY = 'ended-tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loadEndedTokens = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)) ?? [];

export const saveEndedTokens = (tokens) =>
  tokens.length > 0
    ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);
