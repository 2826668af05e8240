import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@ras/rules/lists';
import { wantsTexts } from '@ras/rules/news';
import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, orNull } from '../../platform/http/schemas.js';
import { TEXTS_FIELDS, areTextsSetUp, describeTexts } from '../../platform/texts/queue.js';
import { apartmentsWithApp } from '../building/api.js';
import { apartmentsAdded, apartmentsIn, bareLinksIn, linksIn, readTypedApartments } from './audience.js';
import { managedAnswer, presentToManager } from './present.js';
import { hasMarked, hasSeen } from './reads.js';
import { findPost, requirePost } from './store.js';
import { nonReaders, stillToText, topicOf } from './texts.js';

export const REACH_COUNTS = { apartments: whole, readIn: whole };

export const audienceAnswer = object({
  apartments: whole,
  linkedApartments: whole,
  apartmentsWithApp: whole,
  addedApartments: whole,
  people: whole,
  peopleToText: whole,
  areTextsSetUp: flag,
  unknown: many(string),
});

export const reachAnswer = object({
  post: managedAnswer,
  ...REACH_COUNTS,
  apartmentsWithApp: whole,
  latestReadIn: whole,
  unread: many(
    object({ id: string, number: string, entrance: orNull(whole), hasApp: flag, phones: many(string) }),
  ),
  texts: object({ dueAt: orNull(moment), ...TEXTS_FIELDS }),
});

async function countDistinct(query, column) {
  const { count } = await query.select((eb) => eb.fn.count(column).distinct().as('count')).executeTakeFirst();
  return Number(count);
}

const countWithApp = (db, audience) =>
  countDistinct(apartmentsIn(db, audience).where('id', 'in', apartmentsWithApp(db)), 'id');

const countReaders = (db, post, hasRead) =>
  post.edition ? countDistinct(bareLinksIn(db, post).where(hasRead), 'apartmentId') : 0;

/** Whom a post would reach. With `postId`, `peopleToText` leaves out who has seen that post or been texted of it. */
export async function describeAudience({ db, config }, { entrances = null, apartmentList, postId }) {
  const { ids = null, unknown = [] } =
    apartmentList === undefined ? {} : await readTypedApartments(db, apartmentList);
  const audience = { entrances, apartmentIds: ids };
  const post = postId && (await findPost(db, postId));
  const people = await countDistinct(linksIn(db, audience), 'userId');
  return {
    apartments: await countDistinct(apartmentsIn(db, audience), 'id'),
    linkedApartments: await countDistinct(linksIn(db, audience), 'apartmentId'),
    apartmentsWithApp: await countWithApp(db, audience),
    addedApartments: post ? await countDistinct(apartmentsAdded(db, post, audience), 'id') : 0,
    people,
    peopleToText: post?.edition ? await countDistinct(stillToText(db, post, audience), 'userId') : people,
    areTextsSetUp: areTextsSetUp(config),
    unknown,
  };
}

/** An apartment has read a post once any of its residents has, in any edition. */
export const countReach = async (db, post) => ({
  apartments: await countDistinct(apartmentsIn(db, post), 'id'),
  readIn: await countReaders(db, post, hasSeen(post)),
});

async function unreadApartments(db, post) {
  const apartments = await apartmentsIn(db, post)
    .select(['id', 'number', 'entrance'])
    .where('id', 'not in', bareLinksIn(db, post).where(hasSeen(post)).select('apartmentId'))
    .orderBy('sortKey')
    .execute();

  const links = await linksIn(db, post)
    .select(['apartmentId', 'phone', 'hasSignedIn'])
    .orderBy('phone')
    .execute();
  const linksOf = groupBy(links, 'apartmentId');
  return apartments.map((apartment) => {
    const own = linksOf.get(apartment.id) ?? [];
    return {
      ...apartment,
      hasApp: own.some((link) => link.hasSignedIn),
      phones: own.map(({ phone }) => phone),
    };
  });
}

/** The time of the next texts, but only while someone would get one. */
async function textsDueAt(db, post) {
  const isPromised =
    post.textsDueAt &&
    wantsTexts(post, Date.parse(post.textsDueAt)) &&
    (await countDistinct(stillToText(db, post), 'userId')) > 0;
  return isPromised ? post.textsDueAt : null;
}

export async function describeReach(context, id) {
  const { db } = context;
  // The cached post doesn't follow its texts.
  const post = await requirePost(db, id);
  const counts = {
    ...(await countReach(db, post)),
    apartmentsWithApp: await countWithApp(db, post),
    latestReadIn: await countReaders(db, post, hasMarked(post.edition)),
  };
  const texts = {
    dueAt: await textsDueAt(db, post),
    ...(await describeTexts(context, topicOf(post), nonReaders(db, post).select('userId'))),
  };
  // SQLite answers without yielding, and the list goes over the whole building again.
  await nextTurn();
  const unread = post.edition ? await unreadApartments(db, post) : [];
  return { post: await presentToManager(db, post), ...counts, unread, texts };
}
