import { distinctBy } from '@ras/rules/lists';
import { accessChanged } from '../../platform/access/viewers.js';
import { insertMany } from '../../platform/database/queries.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn, versionOf } from '../../platform/versions.js';
import { admit, buildingChanged, newUser, userWithPhone } from './users.js';

const keyOf = ({ apartmentId, phone }) => `${apartmentId}:${phone}`;

const newResidency = (userId, { apartmentId, kind, name = '', linkedAt = instant() }) => ({
  userId,
  apartmentId,
  kind,
  name: name.trim(),
  active: 1,
  linkedAt,
});

const only = (query, { apartmentId, userId }) =>
  query.where('userId', '=', userId).where('apartmentId', '=', apartmentId);

const alreadyLinked = () =>
  new Refusal(409, 'already_linked', 'That phone is linked to this apartment already.');

export const presentLink = ({ apartmentId, userId, phone, name, kind, linkedAt, hasSignedIn }) => ({
  apartmentId,
  userId,
  phone,
  name,
  kind,
  linkedAt,
  hasSignedIn: hasSignedIn === 1,
  version: versionOf(phone, name, kind),
});

/** A query over the active links, with each one's user and apartment, for other features to narrow. */
export const activeLinks = (db) =>
  db
    .selectFrom('residencies')
    .innerJoin('users', 'users.id', 'residencies.userId')
    .innerJoin('apartments', 'apartments.id', 'residencies.apartmentId')
    .where('residencies.active', '=', 1);

/** A subquery of the apartments that have the app: someone who is linked to them now has signed in. */
export const apartmentsWithApp = (db) =>
  activeLinks(db).select('residencies.apartmentId').where('users.hasSignedIn', '=', 1).distinct();

/** The links of up to a few thousand apartments, the ended ones too (`active` 0), but none of a deleted account. */
export async function linksOfApartments(db, apartmentIds) {
  if (apartmentIds.length === 0) return [];
  return db
    .selectFrom('residencies')
    .innerJoin('users', 'users.id', 'residencies.userId')
    .select([
      'apartmentId',
      'userId',
      'phone',
      'kind',
      'residencies.name',
      'active',
      'linkedAt',
      'hasSignedIn',
    ])
    .where('apartmentId', 'in', apartmentIds)
    .where('phone', 'is not', null)
    .orderBy('linkedAt')
    .orderBy('phone')
    .execute();
}

/** Linking again changes only the kind, and the name if one is given. A link that was ended starts anew. */
export async function linkResident(tx, { onlyNew, ...link }) {
  const user = await userWithPhone(tx, link.phone);
  const residency = newResidency(user.id, link);
  const stored = await only(tx.selectFrom('residencies').selectAll(), residency).executeTakeFirst();
  if (stored?.active && onlyNew) throw alreadyLinked();
  if (stored?.active) residency.linkedAt = stored.linkedAt;
  residency.name ||= stored?.name ?? '';
  await (
    stored
      ? only(tx.updateTable('residencies').set(residency), residency)
      : tx.insertInto('residencies').values(residency)
  ).execute();
  await admit(tx, [user.id]);
  await accessChanged(tx, user.id);
  await buildingChanged(tx);
  return presentLink({ ...user, ...residency });
}

/** Sets fields of `[{ apartmentId, userId, name?, kind? }]`. */
export async function updateLinks(tx, links) {
  for (const { apartmentId, userId, ...fields } of links) {
    await only(tx.updateTable('residencies').set(fields), { apartmentId, userId }).execute();
    if (fields.kind) await accessChanged(tx, userId);
  }
  if (links.length > 0) await buildingChanged(tx);
}

/** Ends `[{ apartmentId, userId }]`, which cuts their access at once. */
export async function endLinks(tx, links) {
  for (const link of links) {
    await only(tx.updateTable('residencies').set({ active: 0 }), link).execute();
    await accessChanged(tx, link.userId);
  }
  if (links.length > 0) await buildingChanged(tx);
}

export async function unlinkResident(tx, link) {
  if (!(await only(tx.selectFrom('residencies').select('active'), link).executeTakeFirst())) throw notFound();
  await endLinks(tx, [link]);
}

/** Another phone takes over the link with its start, since the person is the same. The old one loses access. */
export async function changeLink(tx, { apartmentId, userId }, { version, ...changes }) {
  const links = (await linksOfApartments(tx, [apartmentId])).filter((link) => link.active);
  const stored = links.find((link) => link.userId === userId);
  if (!stored) throw notFound();
  refuseIfMovedOn(version, presentLink(stored).version);
  const link = { ...stored, ...changes, name: (changes.name ?? stored.name).trim() };
  if (link.phone === stored.phone) {
    await updateLinks(tx, [{ apartmentId, userId, name: link.name, kind: link.kind }]);
    return presentLink(link);
  }
  if (links.some(({ phone }) => phone === link.phone)) throw alreadyLinked();
  await updateLinks(tx, [{ apartmentId, userId, name: '' }]);
  await endLinks(tx, [stored]);
  return linkResident(tx, link);
}

/** Those of `[{ apartmentId, phone }]` that have never existed, each once. Takes a few thousand. */
async function newLinksAmong(db, links) {
  const known = await linksOfApartments(db, [...new Set(links.map((link) => link.apartmentId))]);
  return distinctBy(links, keyOf, known.map(keyOf));
}

/**
 * For a register: adds those of `[{ apartmentId, phone, kind, name? }]` that are new, never changes one or brings
 * one back, and gives those added.
 */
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
  await admit(tx, [...userIds.values()]);
  for (const user of known) await accessChanged(tx, user.id);
  await buildingChanged(tx);
  return added;
}
