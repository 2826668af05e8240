import { randomUUID } from 'node:crypto';
import { parsePhone } from '@ras/rules/phone';
import { isStaff } from '@ras/rules/roles';
import { accessChanged } from '../../platform/access/viewers.js';
import { liftLimits } from '../../platform/allowance.js';
import { takeUpLimits } from '../../platform/carried-limits.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { text } from '../../platform/http/schemas.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn, versionOf } from '../../platform/versions.js';

export const buildingChanged = (tx) => publish(tx, to.staff, 'building.changed');

export const presentUser = ({ id, phone, role, createdAt }) => ({ id, phone, role, createdAt });

export const presentStaff = (user) => ({
  ...presentUser(user),
  hasSignedIn: user.hasSignedIn === 1,
  version: versionOf(user.role),
});

/** Leaves room for the invisible marks of a pasted number. */
export const typedPhone = text(80);

export function phoneOrRefuse(typed) {
  const phone = parsePhone(typed);
  if (!phone)
    throw new Refusal(400, 'invalid_phone', 'A phone number has 11 digits, as in +7 912 345-67-89.');
  return phone;
}

const findByPhone = (db, phone) =>
  db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();

/** A query for the phones that the association has ever linked or made staff. */
export const knownPhones = (db) =>
  db
    .selectFrom('users')
    .select('phone')
    .where('firstLinkedAt', 'is not', null)
    .where('phone', 'is not', null);

export const newUser = (phone) => ({
  id: randomUUID(),
  phone,
  role: 'resident',
  createdAt: instant(),
  firstLinkedAt: null,
});

export async function userWithPhone(tx, phone) {
  return (
    (await findByPhone(tx, phone)) ??
    tx.insertInto('users').values(newUser(phone)).returningAll().executeTakeFirst()
  );
}

/** For users who get a link or a staff role. */
export async function admit(tx, userIds) {
  await liftLimits(tx, userIds);
  await tx
    .updateTable('users')
    .set({ firstLinkedAt: instant() })
    .where('id', 'in', userIds)
    .where('firstLinkedAt', 'is', null)
    .execute();
}

export async function noteSignIn(tx, user) {
  if (user.hasSignedIn) return;
  await tx.updateTable('users').set({ hasSignedIn: 1 }).where('id', '=', user.id).execute();
  await (user.firstLinkedAt ? buildingChanged(tx) : takeUpLimits(tx, user));
}

export async function keepOneManager(tx, leavingId) {
  const managers = await tx.selectFrom('users').select('id').where('role', '=', 'manager').limit(2).execute();
  if (managers.length === 1 && managers[0].id === leavingId) {
    throw new Refusal(409, 'last_manager', 'The last manager cannot be removed. Add another manager first.');
  }
}

export async function setRole(tx, phone, role, version) {
  const user = await userWithPhone(tx, phone);
  refuseIfMovedOn(version, presentStaff(user).version);
  if (role !== 'manager') await keepOneManager(tx, user.id);
  await tx.updateTable('users').set({ role }).where('id', '=', user.id).execute();
  if (isStaff(role)) await admit(tx, [user.id]);
  await accessChanged(tx, user.id);
  await buildingChanged(tx);
  return presentStaff({ ...user, role });
}
