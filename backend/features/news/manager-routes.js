import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '@ras/rules/limits';
import { OUTAGE_SERVICES, POST_KINDS } from '@ras/rules/news';
import { CHOSEN_LIMITS, DOCUMENT_LIMITS, UPDATE_LIMITS } from '@ras/rules/news-input';
import { scope } from '../../platform/access/rules.js';
import { nothing, page } from '../../platform/http/answers.js';
import {
  dateTime,
  editing,
  filledText,
  flag,
  id,
  integer,
  listOf,
  object,
  oneOf,
  orNull,
  paging,
  text,
  uuid,
} from '../../platform/http/schemas.js';
import { managedPage } from './pages.js';
import { MANAGED_FIELDS, managedAnswer, presentToManager } from './present.js';
import {
  REACH_COUNTS,
  audienceAnswer,
  countReach,
  describeAudience,
  describeReach,
  reachAnswer,
} from './reach.js';
import { addOutageUpdate, createPost, editPost, withdrawPost } from './writing.js';

const title = filledText(LIMITS.postTitle);
const body = filledText(LIMITS.postBody);
const entrances = listOf(integer(1, LIMITS.entrance), LIMITS.entrance);
const apartmentList = {
  ...text(CHOSEN_LIMITS.text),
  description: 'Apartments as people type them: 1, 5, 9–13',
};
const OPTIONS = {
  'kind?': oneOf(POST_KINDS),
  'imageKey?': orNull(id),
  'fileKeys?': listOf(id, DOCUMENT_LIMITS.perPost),
  'urgent?': flag,
  'textUnread?': flag,
  'pinned?': flag,
  'pinnedUntil?': orNull(dateTime),
  'entrances?': orNull(entrances),
  'apartmentIds?': orNull(listOf(id, CHOSEN_LIMITS.apartments)),
  'apartmentList?': orNull(apartmentList),
  'publishAt?': orNull(dateTime),
  'service?': orNull(oneOf(OUTAGE_SERVICES)),
  'startsAt?': orNull(dateTime),
  'endsAt?': orNull(dateTime),
};

export function managerRoutes(context, { allPosts, postScope }) {
  const { db, write, writeOnce } = context;
  const manager = { role: 'manager', scope: scope.building };

  const changing = (purpose, change) => ({
    ...manager,
    returns: managedAnswer,
    handler(request) {
      const { clientId: _repeat, ...fields } = request.body;
      return writeOnce(request, purpose, async (tx) =>
        presentToManager(tx, await change(tx, request.viewer, fields, request.params.id)),
      );
    },
  });

  async function listManaged({ query }) {
    const { items, next } = managedPage(await allPosts(), query);
    const presented = [];
    for (const post of items) {
      presented.push({ ...(await presentToManager(db, post)), reach: await countReach(db, post) });
      // SQLite answers without yielding, and each count goes over the whole building.
      await nextTurn();
    }
    return { items: presented, next };
  }

  return {
    'POST /news': {
      ...changing('post', createPost),
      summary:
        'Publish a post, now or at publishAt. With textUnread, an urgent one is also texted after 15 minutes',
      body: { clientId: uuid, title, body, ...OPTIONS },
    },
    'PATCH /news/:id': {
      ...changing('post edit', editPost),
      summary: 'Edit a post. Those whom it newly reaches are notified; with notify, everyone is',
      body: { ...editing, 'title?': title, 'body?': body, ...OPTIONS, 'notify?': flag },
    },
    'DELETE /news/:id': {
      ...manager,
      summary: 'Withdraw a post',
      returns: nothing,
      handler: ({ viewer, params }) => write((tx) => withdrawPost(tx, viewer, params.id)),
    },
    'POST /news/:id/updates': {
      ...changing('post update', addOutageUpdate),
      summary: 'Add an update to an outage: a note, a new end, that it is restored, or that it is off again',
      body: {
        ...editing,
        'text?': text(UPDATE_LIMITS.text),
        'endsAt?': dateTime,
        'restored?': flag,
        'offAgain?': flag,
        'notify?': flag,
      },
    },
    'GET /news/managed': {
      ...manager,
      summary: 'Published posts with their reach. The first page starts with every scheduled post',
      query: paging(),
      returns: page(object({ ...MANAGED_FIELDS, reach: object(REACH_COUNTS) })),
      handler: listManaged,
    },
    'GET /news/audience': {
      ...manager,
      summary: 'How many apartments and people a post for these entrances and apartments reaches',
      query: { 'entrances?': entrances, 'apartmentList?': apartmentList, 'postId?': id },
      returns: audienceAnswer,
      handler: ({ query }) => describeAudience(context, query),
    },
    'GET /news/:id/reach': {
      role: 'manager',
      scope: postScope,
      summary: 'A post with the apartments that have not read it, and its texts',
      returns: reachAnswer,
      handler: ({ row }) => describeReach(context, row.id),
    },
  };
}
