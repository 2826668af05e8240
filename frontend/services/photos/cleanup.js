import { DAY_MS } from '@ras/rules/durations';
import { listPhotos, removePhoto } from '../device/photo-files';
import { DRAFT_ROOT } from '../drafts';
import { OUTBOX_ROOT } from '../delivery/outbox/records';
import { entriesUnder } from '../storage';

/** Removes the photos that no user's outbox or draft names. A recent one may be in a form that is open. */
export async function removeUnusedPhotos({ spareRecent = true } = {}) {
  const names = await listPhotos();
  // Drafts are read first, so that a photo moving from a draft to the outbox is seen in one of them.
  const holders = [...(await entriesUnder(DRAFT_ROOT)), ...(await entriesUnder(OUTBOX_ROOT))];
  for (const name of names) {
    const isSpared = spareRecent && Date.now() - parseInt(name, 10) < DAY_MS;
    if (!isSpared && !holders.some(([, text]) => text?.includes(name))) await removePhoto(name);
  }
}
