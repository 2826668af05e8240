import { isStaff } from '@ras/rules/roles';
import { isBlocked, setBlocked } from '../../platform/allowance.js';
import { findRow } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { activeLinks } from '../building/api.js';
import { removePersonalThread } from './forget.js';

export async function describePerson(db, { id, phone }) {
  const apartments = await activeLinks(db)
    .select(['apartments.id', 'number', 'kind'])
    .where('userId', '=', id)
    .orderBy('sortKey')
    .execute();
  return { id, phone, apartments, blocked: await isBlocked(db, id) };
}

async function refuseIfMember(tx, id) {
  const user = await findRow(tx, 'users', id);
  if (isStaff(user.role) || (await describePerson(tx, user)).apartments.length > 0) {
    throw new Refusal(409, 'phone_linked', 'This phone belongs to a resident or to staff.');
  }
}

export async function changeBlock(tx, user, blocked) {
  if (blocked) await refuseIfMember(tx, user.id);
  await setBlocked(tx, user.id, blocked);
  await publish(tx, to.staff, 'chat.blocked', { threadUserId: user.id });
  return describePerson(tx, user);
}

export async function deleteStrangersThread(tx, userId) {
  await refuseIfMember(tx, userId);
  await removePersonalThread(tx, userId, to.userAndStaff(userId));
}

export function listBlocked(db, position) {
  const blocked = db
    .selectFrom('blockedUsers')
    .innerJoin('users', 'users.id', 'blockedUsers.id')
    .select(['users.id', 'phone']);
  return selectPage(blocked, position, { phone: 'string' });
}
