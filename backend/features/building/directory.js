import { PREMISES_KINDS, accountKey, apartmentKey, keyStartOf, premisesKindIn } from '@ras/rules/apartment';
import { groupBy, idsOf } from '@ras/rules/lists';
import { parsePhone } from '@ras/rules/phone';
import { foldText } from '@ras/rules/text';
import { selectPage } from '../../platform/paging.js';
import { versionOf } from '../../platform/versions.js';
import { activeLinks, apartmentsWithApp, linksOfApartments, presentLink } from './links.js';

export const versionOfApartment = ({ number, entrance, areaM2, accountNo }) =>
  versionOf(number, entrance, areaM2, accountNo);

async function withResidents(db, rows) {
  const links = await linksOfApartments(db, idsOf(rows));
  const linksOf = groupBy(
    links.filter((link) => link.active),
    'apartmentId',
  );
  return rows.map((row) => {
    const { id, number, entrance, areaM2, accountNo } = row;
    const residents = (linksOf.get(id) ?? []).map(presentLink);
    const hasApp = residents.some((resident) => resident.hasSignedIn);
    return { id, number, entrance, areaM2, accountNo, residents, hasApp, version: versionOfApartment(row) };
  });
}

export const describeApartment = async (db, row) => (await withResidents(db, [row]))[0];

/** Neither database folds Cyrillic as we do, and a building has few enough names to look through here. */
async function apartmentsNamed(db, search) {
  if (!/\p{L}{2}/u.test(search)) return [];
  const words = foldText(search).split(' ');
  const links = await activeLinks(db)
    .select(['apartmentId', 'residencies.name'])
    .where('residencies.name', '!=', '')
    .execute();
  const isMatch = (name) => words.every((word) => name.includes(word));
  return [...new Set(links.filter(({ name }) => isMatch(foldText(name))).map((link) => link.apartmentId))];
}

async function matching(db, search) {
  const kind = premisesKindIn(search);
  const keyStarts = kind
    ? [keyStartOf(kind)]
    : PREMISES_KINDS.map((any) => keyStartOf(any) + apartmentKey(search));
  const named = await apartmentsNamed(db, search);
  const livedInBy = activeLinks(db)
    .select('apartmentId')
    .where('phone', '=', parsePhone(search) ?? '');
  return (eb) =>
    eb.or([
      ...keyStarts.map((start) =>
        eb(eb.fn('substr', ['numberKey', eb.lit(1), eb.lit(start.length)]), '=', start),
      ),
      eb('accountNo', '=', search),
      eb(eb.fn('ltrim', ['accountNo', eb.val('0')]), '=', accountKey(search)),
      eb('id', 'in', livedInBy),
      ...(named.length > 0 ? [eb('id', 'in', named)] : []),
    ]);
}

/** `q` finds by the start of the number, by the account, or by a resident's phone or name. */
export async function listApartments(db, { q = '', hasApp, ...position }) {
  let found = db.selectFrom('apartments').selectAll();
  if (q.trim()) found = found.where(await matching(db, q.trim()));
  if (hasApp !== undefined) found = found.where('id', hasApp ? 'in' : 'not in', apartmentsWithApp(db));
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

export function countReach(db) {
  const all = db.selectFrom('apartments').select(db.fn.countAll().as('count'));
  return db
    .selectNoFrom([
      all.as('apartments'),
      all.where('id', 'in', apartmentsWithApp(db)).as('withApp'),
      all.where('id', 'in', activeLinks(db).select('apartmentId')).as('withPhone'),
    ])
    .executeTakeFirst();
}
