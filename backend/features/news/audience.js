import { idsOf } from '@ras/rules/lists';
import { readApartmentList, writeApartmentList } from '@ras/rules/news-apartments';
import { CHOSEN_LIMITS } from '@ras/rules/news-input';
import { Refusal } from '../../platform/refusal.js';
import { activeLinks } from '../building/api.js';

// An audience is `{ entrances, apartmentIds }`, such as a post. With neither, it is the whole building.

const isIn =
  ({ entrances, apartmentIds }) =>
  (eb) => {
    if (!entrances && !apartmentIds) return eb.and([]);
    return eb.or(
      [
        entrances && eb('apartments.entrance', 'in', entrances),
        apartmentIds?.length && eb('apartments.id', 'in', apartmentIds),
      ].filter(Boolean),
    );
  };

export const apartmentsIn = (db, audience) => db.selectFrom('apartments').where(isIn(audience));
export const linksIn = (db, audience) => activeLinks(db).where(isIn(audience));

/** The same links without their people and apartments, which takes half the time to count. */
export function bareLinksIn(db, audience) {
  const links = db.selectFrom('residencies').where('active', '=', 1);
  if (!audience.entrances && !audience.apartmentIds) return links;
  return links.where('apartmentId', 'in', apartmentsIn(db, audience).select('id'));
}

export const audienceOf = ({ entrances, apartmentIds }) => ({ entrances, apartmentIds });
export const isSameAudience = (one, other) =>
  JSON.stringify(audienceOf(one)) === JSON.stringify(audienceOf(other));

export const apartmentsAdded = (db, before, audience) =>
  apartmentsIn(db, audience).where('id', 'not in', apartmentsIn(db, before).select('id'));

export const isWider = async (db, before, post) =>
  !isSameAudience(before, post) &&
  Boolean(await apartmentsAdded(db, before, post).select('id').limit(1).executeTakeFirst());

const allApartments = (db) =>
  db.selectFrom('apartments').select(['id', 'number']).orderBy('sortKey').execute();

export const readTypedApartments = async (db, text) => readApartmentList(text, await allApartments(db));

export const apartmentListOf = async (db, ids) => writeApartmentList(ids, await allApartments(db));

async function checkIds(db, given) {
  const wanted = new Set(given);
  const ids = idsOf(await allApartments(db)).filter((id) => wanted.has(id));
  return { ids, unknown: [...wanted].filter((id) => !ids.includes(id)) };
}

/** The apartments that a call chooses, by id or as typed. Null for none, and undefined if it says nothing. */
export async function chosenApartments(db, { apartmentIds, apartmentList, entrances }) {
  if (apartmentList === undefined && !apartmentIds) return apartmentIds;
  if (apartmentList === null && !apartmentIds) return null;
  const { ids, unknown } = await (apartmentIds
    ? checkIds(db, apartmentIds)
    : readTypedApartments(db, apartmentList));
  if (unknown.length > 0) {
    const list = unknown.slice(0, 10).join(', ');
    throw new Refusal(422, 'unknown_apartments', `The building has no such apartments: ${list}.`, { list });
  }
  const limit = CHOSEN_LIMITS.apartments;
  if (ids.length > limit) {
    throw new Refusal(422, 'too_many_apartments', `Choose at most ${limit} apartments, or entrances.`, {
      limit,
    });
  }
  // An empty choice must never turn into a post for everyone.
  if (ids.length === 0 && !entrances?.length) {
    throw new Refusal(422, 'no_apartments', 'Choose an apartment, or send null for the whole building.');
  }
  return ids.length > 0 ? ids : null;
}
