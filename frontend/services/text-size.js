import { TEXT_SIZES, useTextSize } from '@/stores/text-size';
import { applyTextSize } from './device/appearance';
import { keepIfPossible, readIfPossible } from './storage';

// It belongs to the phone and not to an account, since the first screen offers it.
const KEY = 'text-size';

function apply(size) {
  applyTextSize(size);
  useTextSize.setState(size);
}

export async function restoreTextSize() {
  const size = await readIfPossible(KEY);
  if (TEXT_SIZES.includes(size)) apply(size);
}

export function chooseTextSize(size) {
  apply(size);
  return keepIfPossible(KEY, size);
}
