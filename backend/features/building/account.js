import { accessChanged, endSessions } from '../../platform/access/viewers.js';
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

/** The user's row stays without its phone, so that bills, payments and readings keep their history. */
export async function deleteAccount(context, tx, { id, phone }) {
  await keepOneManager(tx, id);
  await context.runHooks('deleteAccount', tx, id);
  await tx.updateTable('users').set({ phone: null, role: 'resident' }).where('id', '=', id).execute();
  await tx.updateTable('residencies').set({ active: 0 }).where('userId', '=', id).execute();
  await tx.updateTable('signInCodes').set({ phone: '', state: 'spent' }).where('phone', '=', phone).execute();
  await forgetAnswers(tx, id);
  await endSessions(tx, id);
  await accessChanged(tx, id);
  await buildingChanged(tx);
}
