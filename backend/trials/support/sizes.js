/** TRIALS=full runs each trial at the size that docs/reliability.md reports. */
export const isFull = process.env.TRIALS === 'full';

export const SEED = Number(process.env.TRIALS_SEED || 20_270_120);

export const TRIAL = { timeout: (isFull ? 30 : 5) * 60_000 };
