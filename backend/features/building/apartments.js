import { randomUUID } from 'node:crypto';
import { apartmentKey, apartmentSortKey, parseApartmentNumber, parseArea } from '@ras/rules/apartment';
import { idsOf } from '@ras/rules/lists';
import { accessChanged } from '../../platform/access/viewers.js';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { describeApartment, versionOfApartment } from './directory.js';
import { activeLinks, endLinks, linkResident } from './links.js';
import { buildingChanged } from './users.js';

const STILL_REFERRED_TO = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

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

/** Sets fields of `[{ id, entrance?, areaM2?, accountNo? }]`, already checked. Takes a few thousand. */
export async function updateApartments(tx, apartments) {
  if (apartments.length === 0) return;
  for (const { id, ...fields } of apartments)
    await tx.updateTable('apartments').set(fields).where('id', '=', id).execute();
  const ids = idsOf(apartments);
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

export async function createApartment(tx, fields) {
  const [row] = await addApartments(tx, [await checkedFields(tx, fields)]);
  return describeApartment(tx, row);
}

export async function changeApartment(tx, id, { version, ...fields }) {
  const row = await findRow(tx, 'apartments', id);
  if (!row) throw notFound();
  refuseIfMovedOn(version, versionOfApartment(row));
  const changes = await checkedFields(tx, fields, id);
  if (Object.keys(changes).length > 0) await updateApartments(tx, [{ id, ...changes }]);
  return describeApartment(tx, { ...row, ...changes });
}

const endAllLinks = async (tx, id) =>
  endLinks(
    tx,
    await activeLinks(tx).select(['apartmentId', 'userId']).where('apartmentId', '=', id).execute(),
  );

/** For a change of owner: ends every link, links the new owner afresh, and sets the account if one is given. */
export async function replaceResidents(tx, apartmentId, { phone, name, accountNo }) {
  await endAllLinks(tx, apartmentId);
  if (accountNo !== undefined) await changeApartment(tx, apartmentId, { accountNo });
  return linkResident(tx, { apartmentId, phone, name, kind: 'owner' });
}

/** Features drop what is only set-up, such as unread meters. Whatever else refers to the apartment is its history. */
export async function deleteApartment(context, tx, id) {
  await endAllLinks(tx, id);
  await tx.deleteFrom('residencies').where('apartmentId', '=', id).execute();
  await context.runHooks('deleteApartment', tx, id);
  await tx
    .deleteFrom('apartments')
    .where('id', '=', id)
    .execute()
    .catch((error) => {
      if (!STILL_REFERRED_TO.includes(error.code)) throw error;
      throw new Refusal(409, 'has_history', 'An apartment with bills, readings, requests or messages stays.');
    });
  await buildingChanged(tx);
}
