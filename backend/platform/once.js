import { prepared } from './database/queries.js';
import { Refusal } from './refusal.js';

const findReceipt = prepared((db, { userId, clientId }) =>
  db
    .selectFrom('receipts')
    .select(['purpose', 'status', 'answer'])
    .where('userId', '=', userId)
    .where('clientId', '=', clientId),
);
const keepReceipt = prepared((db, { userId, clientId, purpose, status, answer }) =>
  db.insertInto('receipts').values({ userId, clientId, purpose, status, answer }),
);

const keyOf = (viewer, clientId) => ({ userId: viewer.id, clientId: clientId.toLowerCase() });

function firstAnswer(receipt, purpose) {
  if (receipt.purpose !== purpose) {
    throw new Refusal(409, 'client_id_reused', `That clientId was already used for a ${receipt.purpose}.`);
  }
  const answer = JSON.parse(receipt.answer);
  if (receipt.status === 200) return answer;
  const { code, message, ...details } = answer;
  return new Refusal(receipt.status, code, message, details);
}

/**
 * Does `work` unless this user has sent this `clientId` before, and gives the first answer either way.
 * A returned Refusal is remembered too; a thrown one stores nothing, so the caller may try again.
 */
export async function once(tx, { viewer, clientId, purpose }, work) {
  if (!clientId) return work();
  const key = keyOf(viewer, clientId);
  const [receipt] = await findReceipt(tx, key);
  if (receipt) return firstAnswer(receipt, purpose);
  const answer = await work();
  const status = answer instanceof Refusal ? answer.status : 200;
  // The spread comes last: on Node 20 a field added after one makes the copy several times slower.
  await keepReceipt(tx, { purpose, status, answer: JSON.stringify(answer), ...key });
  return answer;
}

/** Says whether something was stored under this `clientId`. If not, nothing ever will be, however late it comes. */
export async function closeAttempt(tx, viewer, clientId) {
  const key = keyOf(viewer, clientId);
  const [receipt] = await findReceipt(tx, key);
  if (!receipt) await keepReceipt(tx, { ...key, purpose: 'closed attempt', status: 409, answer: '{}' });
  return { stored: receipt?.status === 200 };
}

export const forgetAnswers = (tx, userId) => tx.deleteFrom('receipts').where('userId', '=', userId).execute();
