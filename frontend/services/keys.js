// Apart from their queries, since the clock reads them and every request reads the clock.
export const ME_KEY = ['me'];
export const SETTINGS_KEY = ['settings'];
