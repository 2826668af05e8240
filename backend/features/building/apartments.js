import { randomUUID } from 'node:crypto';
import {
  accountKey,
  apartmentKey,
  apartmentSortKey,
  parseApartmentNumber,
  parseArea,
} from '@ras/rules/apartment';
import { groupBy } from '@ras/rules/lists';
import { parsePhone } from '@ras/rules/phone';
import { accessChanged } from '../../platform/access/viewers.js';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { activeLinks } from './links.js';
import { buildingChanged } from './users.js';

const numberColumns = (number) => ({
  number,
  numberKey: apartmentKey(number),
  sortKey: apartmentSortKey(number),
});

/** Stores `[{ number, entrance?, areaM2?, accountNo? }]`, already checked and new, and gives their rows. */
export async function addApartments(tx, apartments) {
  const rows = apartments.map(({ number, entrance = null, areaM2 = null, accountNo = '' }) => ({
    id: randomUUID(),
    ...numberColumns(number),
    entrance,
    areaM2,
    accountNo,
  }));
  await insertMany(tx, 'apartments', rows);
  if (rows.length > 0) await buildingChanged(tx);
  return rows;
}

/** Apartments' rows by `apartmentKey` of the number: those with these keys, or all. */
export async function apartmentsByKey(db, keys) {
  if (keys?.length === 0) return new Map();
  const all = db.selectFrom('apartments').selectAll().orderBy('sortKey');
  const rows = await (keys ? all.where('numberKey', 'in', keys) : all).execute();
  return new Map(rows.map((row) => [row.numberKey, row]));
}

/** Maps the `accountKey` of each personal account to the rows that have it: one, unless the office has repeated it. */
export async function apartmentsByAccount(db) {
  const rows = await db.selectFrom('apartments').selectAll().where('accountNo', '!=', '').execute();
  return Map.groupBy(rows, (row) => accountKey(row.accountNo));
}

/** Sets fields of `[{ id, entrance?, areaM2?, accountNo? }]`, already checked. Takes a few thousand. */
export async function updateApartments(tx, apartments) {
  if (apartments.length === 0) return;
  for (const { id, ...fields } of apartments)
    await tx.updateTable('apartments').set(fields).where('id', '=', id).execute();
  const ids = apartments.map(({ id }) => id);
  const residents = await activeLinks(tx)
    .select('userId')
    .distinct()
    .where('apartmentId', 'in', ids)
    .where('hasSignedIn', '=', 1)
    .execute();
  for (const { userId } of residents) await accessChanged(tx, userId);
  await buildingChanged(tx);
}

async function checkedNumber(tx, text, ownId) {
  const number = parseApartmentNumber(text);
  if (!number)
    throw new Refusal(422, 'invalid_apartment', 'An apartment number needs a digit, as in 12 or 12а.');
  const twin = await tx
    .selectFrom('apartments')
    .select(['id', 'number'])
    .where('numberKey', '=', apartmentKey(number))
    .executeTakeFirst();
  if (twin && twin.id !== ownId) {
    throw new Refusal(409, 'apartment_exists', `Apartment ${twin.number} exists already.`, {
      number: twin.number,
    });
  }
  return number;
}

function checkedArea(area) {
  if (area === null) return null;
  const parsed = parseArea(area);
  if (parsed) return parsed;
  throw new Refusal(422, 'invalid_area', 'The area must be above zero, with at most two decimals.');
}

async function checkedFields(tx, { number, areaM2, accountNo, ...rest }, ownId) {
  return {
    ...rest,
    ...(number !== undefined && numberColumns(await checkedNumber(tx, number, ownId))),
    ...(areaM2 !== undefined && { areaM2: checkedArea(areaM2) }),
    ...(accountNo !== undefined && { accountNo: accountNo.trim() }),
  };
}

async function withResidents(db, apartments) {
  if (apartments.length === 0) return [];

  const links = await activeLinks(db)
    .select(['apartmentId', 'userId', 'phone', 'kind', 'linkedAt'])
    .where(
      'apartmentId',
      'in',
      apartments.map(({ id }) => id),
    )
    .orderBy('linkedAt')
    .orderBy('phone')
    .execute();
  const linksOf = groupBy(links, 'apartmentId');
  return apartments.map(({ id, number, entrance, areaM2, accountNo }) => ({
    id,
    number,
    entrance,
    areaM2,
    accountNo,
    residents: (linksOf.get(id) ?? []).map(({ apartmentId, ...resident }) => resident),
  }));
}

export const describeApartment = async (db, row) => (await withResidents(db, [row]))[0];

export async function createApartment(tx, fields) {
  const [row] = await addApartments(tx, [await checkedFields(tx, fields)]);
  return describeApartment(tx, row);
}

export async function changeApartment(tx, id, fields) {
  const changes = await checkedFields(tx, fields, id);
  if (Object.keys(changes).length > 0)
    await tx.updateTable('apartments').set(changes).where('id', '=', id).execute();
  const apartment = await describeApartment(tx, await findRow(tx, 'apartments', id));
  for (const { userId } of apartment.residents) await accessChanged(tx, userId);
  await buildingChanged(tx);
  return apartment;
}

function matching(db, search) {
  const key = apartmentKey(search);
  const livedInBy = activeLinks(db)
    .select('apartmentId')
    .where('phone', '=', parsePhone(search) ?? '');
  return (eb) =>
    eb.or([
      eb(eb.fn('substr', ['numberKey', eb.lit(1), eb.lit(key.length)]), '=', key),
      eb('accountNo', '=', search),
      eb('id', 'in', livedInBy),
    ]);
}

/** `q` finds by the start of the number, by the account, or by a resident's phone. */
export async function listApartments(db, { q = '', ...position }) {
  const all = db.selectFrom('apartments').selectAll();
  const found = q.trim() ? all.where(matching(db, q.trim())) : all;
  const page = await selectPage(found, position, { sortKey: 'string', id: 'string' });
  return { ...page, items: await withResidents(db, page.items) };
}

export const listEntrances = (db) =>
  db
    .selectFrom('apartments')
    .select(({ fn }) => ['entrance', fn.countAll().as('apartments')])
    .where('entrance', 'is not', null)
    .groupBy('entrance')
    .orderBy('entrance')
    .execute();
