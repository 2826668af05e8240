import { distinctBy } from '@ras/rules/lists';
import { accessChanged } from '../../platform/access/viewers.js';
import { insertMany } from '../../platform/database/queries.js';
import { notFound } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { instant } from '../../platform/time.js';
import { buildingChanged, newUser, noteFirstLink, userWithPhone } from './users.js';

const fingerprintOf = ({ apartmentId, phone }) => digest(`${apartmentId}:${phone}`);

const newResidency = (userId, link) => ({
  userId,
  apartmentId: link.apartmentId,
  kind: link.kind,
  active: 1,
  linkedAt: instant(),
  fingerprint: fingerprintOf(link),
});

/** Linking again changes only the kind; a link that was removed starts anew. */
export async function linkResident(tx, link) {
  const user = await userWithPhone(tx, link.phone);
  const residency = newResidency(user.id, link);
  const { kind, linkedAt } = await tx
    .insertInto('residencies')
    .values(residency)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'apartmentId']).doUpdateSet((eb) => ({
        kind: link.kind,
        active: 1,
        linkedAt: eb
          .case()
          .when('residencies.active', '=', 1)
          .then(eb.ref('residencies.linkedAt'))
          .else(residency.linkedAt)
          .end(),
      })),
    )
    .returning(['kind', 'linkedAt'])
    .executeTakeFirst();
  await noteFirstLink(tx, [user.id]);
  await accessChanged(tx, user.id);
  await buildingChanged(tx);
  return { userId: user.id, apartmentId: link.apartmentId, phone: link.phone, kind, linkedAt };
}

export async function unlinkResident(tx, apartmentId, userId) {
  const removed = await tx
    .updateTable('residencies')
    .set({ active: 0 })
    .where('userId', '=', userId)
    .where('apartmentId', '=', apartmentId)
    .returning('userId')
    .executeTakeFirst();
  if (!removed) throw notFound();
  await accessChanged(tx, userId);
  await buildingChanged(tx);
}

/** Those of `[{ apartmentId, phone, kind }]` that have never existed, each once. Takes a few thousand. */
export async function newLinksAmong(db, links) {
  if (links.length === 0) return [];
  const rows = await db
    .selectFrom('residencies')
    .select('fingerprint')
    .where('apartmentId', 'in', [...new Set(links.map((link) => link.apartmentId))])
    .execute();
  const known = rows.map((row) => row.fingerprint);
  return distinctBy(links, fingerprintOf, known);
}

/** For a register: adds the links that are new, never changes one or brings one back, and gives those added. */
export async function addLinks(tx, links) {
  const added = await newLinksAmong(tx, links);
  if (added.length === 0) return added;
  const phones = [...new Set(added.map((link) => link.phone))];
  const known = await tx.selectFrom('users').select(['id', 'phone']).where('phone', 'in', phones).execute();
  const userIds = new Map(known.map((user) => [user.phone, user.id]));
  const newcomers = phones.filter((phone) => !userIds.has(phone)).map(newUser);
  newcomers.forEach((user) => userIds.set(user.phone, user.id));
  await insertMany(tx, 'users', newcomers);
  await insertMany(
    tx,
    'residencies',
    added.map((link) => newResidency(userIds.get(link.phone), link)),
  );
  await noteFirstLink(tx, [...userIds.values()]);
  for (const user of known) await accessChanged(tx, user.id);
  await buildingChanged(tx);
  return added;
}

/** A query over the active links, with each one's user and apartment, for other features to narrow. */
export const activeLinks = (db) =>
  db
    .selectFrom('residencies')
    .innerJoin('users', 'users.id', 'residencies.userId')
    .innerJoin('apartments', 'apartments.id', 'residencies.apartmentId')
    .where('residencies.active', '=', 1);
