import { sql } from 'kysely';
import { accessChanged, endSessions } from '../../platform/access/viewers.js';
import { setLimitsAside } from '../../platform/carried-limits.js';
import { forgetAnswers } from '../../platform/once.js';
import { describeSettings } from './settings.js';
import { buildingChanged, keepOneManager, presentUser } from './users.js';

/** All that the app needs to draw its frame. Features add their counts through the hook `describeViewer`. */
export async function describeViewer(context, viewer) {
  const own = {
    user: presentUser(viewer),
    apartments: [...viewer.links.values()],
    settings: await describeSettings(context),
  };
  return Object.assign(own, ...(await context.runHooks('describeViewer', viewer)));
}

/**
 * Other people's remembered answers may name the phone, as when a manager linked it. Those to readings and messages,
 * which are nearly all, never do, and an index leaves them out by these same literals.
 */
function blankInAnswers(tx, phone) {
  return tx
    .updateTable('receipts')
    .set((eb) => ({ answer: eb.fn('replace', ['answer', eb.val(phone), eb.val('')]) }))
    .where('purpose', '!=', sql.lit('reading'))
    .where('purpose', '!=', sql.lit('message'))
    .where('answer', 'like', `%${phone}%`)
    .execute();
}

/** The user's row stays without its phone, so that bills, payments and readings keep their history. */
export async function deleteAccount(context, tx, { id, phone }) {
  await keepOneManager(tx, id);
  await context.runHooks('deleteAccount', tx, id, phone);
  await tx.updateTable('users').set({ phone: null, role: 'resident' }).where('id', '=', id).execute();
  await tx.updateTable('residencies').set({ active: 0, name: '' }).where('userId', '=', id).execute();
  await setLimitsAside(tx, id, phone);
  await forgetAnswers(tx, id);
  await blankInAnswers(tx, phone);
  await endSessions(tx, id);
  await accessChanged(tx, id);
  await buildingChanged(tx);
}
