import { groupBy } from '@ras/rules/lists';
import { describeTexts } from '../../platform/texts/queue.js';
import { activeLinks } from '../building/api.js';
import { hasMarked } from './reads.js';

const within = (query, entrances) =>
  entrances?.length ? query.where('apartments.entrance', 'in', entrances) : query;

const apartmentsIn = (db, entrances) => within(db.selectFrom('apartments'), entrances);
export const linksIn = (db, entrances) => within(activeLinks(db), entrances);

async function countDistinct(query, column) {
  const { count } = await query.select((eb) => eb.fn.count(column).distinct().as('count')).executeTakeFirst();
  return Number(count);
}

const readLinks = (db, post) => linksIn(db, post.entrances).where(hasMarked(post.edition));

/** Whom a post for these entrances would reach. */
export async function describeAudience(db, entrances) {
  return {
    apartments: await countDistinct(apartmentsIn(db, entrances), 'id'),
    linkedApartments: await countDistinct(linksIn(db, entrances), 'apartmentId'),
    people: await countDistinct(linksIn(db, entrances), 'userId'),
  };
}

/** An apartment has read a post once any of its residents has. */
export async function countReach(db, post) {
  return {
    apartments: await countDistinct(apartmentsIn(db, post.entrances), 'id'),
    readIn: post.edition ? await countDistinct(readLinks(db, post), 'apartmentId') : 0,
  };
}

async function unreadApartments(db, post) {
  const apartments = await apartmentsIn(db, post.entrances)
    .select(['id', 'number', 'entrance'])
    .where('id', 'not in', readLinks(db, post).select('apartmentId'))
    .orderBy('sortKey')
    .execute();

  const links = await linksIn(db, post.entrances).select(['apartmentId', 'phone']).orderBy('phone').execute();
  const linksOf = groupBy(links, 'apartmentId');
  const phonesOf = ({ id }) => (linksOf.get(id) ?? []).map(({ phone }) => phone);
  return apartments.map((apartment) => ({ ...apartment, phones: phonesOf(apartment) }));
}

export async function describeReach(context, post) {
  const { db } = context;
  const { textsDueAt } = await db
    .selectFrom('posts')
    .select('textsDueAt')
    .where('id', '=', post.id)
    .executeTakeFirst();
  return {
    ...(await countReach(db, post)),
    unread: post.edition ? await unreadApartments(db, post) : [],
    texts: { dueAt: textsDueAt, ...(await describeTexts(context, { kind: 'post', subject: post.id })) },
  };
}
