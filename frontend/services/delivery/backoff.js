import { SECOND_MS } from '@ras/rules/durations';

const LONGEST_MS = 30 * SECOND_MS;

/** Doubles with each failure. The jitter keeps a building's phones from all returning at once. */
export function backoffMs(failures) {
  const ceiling = Math.min(LONGEST_MS, SECOND_MS * 2 ** (failures - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
