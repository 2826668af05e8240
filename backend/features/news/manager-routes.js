import { LIMITS } from '@ras/rules/limits';
import { OUTAGE_SERVICES, POST_KINDS } from '@ras/rules/news';
import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { scope } from '../../platform/access/rules.js';
import {
  dateTime,
  filledText,
  flag,
  id,
  integer,
  listOf,
  oneOf,
  orNull,
  paging,
  text,
  uuid,
} from '../../platform/http/schemas.js';
import { once } from '../../platform/once.js';
import { managedPage } from './pages.js';
import { countReach, describeAudience, describeReach } from './reach.js';
import { presentToManager } from './store.js';
import { addOutageUpdate, createPost, editPost, withdrawPost } from './writing.js';

const title = filledText(LIMITS.postTitle);
const body = filledText(LIMITS.postBody);
const entrances = listOf(integer(1, LIMITS.entrance), LIMITS.entrance);
const OPTIONS = {
  'kind?': oneOf(POST_KINDS),
  'imageKey?': orNull(id),
  'urgent?': flag,
  'textUnread?': flag,
  'pinned?': flag,
  'pinnedUntil?': orNull(dateTime),
  'entrances?': orNull(entrances),
  'publishAt?': orNull(dateTime),
  'service?': orNull(oneOf([...OUTAGE_SERVICES, null])),
  'startsAt?': orNull(dateTime),
  'endsAt?': orNull(dateTime),
};

export function managerRoutes(context, { board, postScope }) {
  const { db, write } = context;
  const manager = { role: 'manager', scope: scope.building };

  const writeOnce =
    (purpose, change) =>
    ({ viewer, params, body: { clientId, ...fields } }) =>
      write((tx) =>
        once(tx, { viewer, clientId, purpose }, async () =>
          presentToManager(await change(tx, viewer, fields, params)),
        ),
      );

  async function listManaged({ query }) {
    const { items, next } = managedPage(await board(), query);
    const withReach = async (post) => ({ ...presentToManager(post), reach: await countReach(db, post) });
    return { items: await Promise.all(items.map(withReach)), next };
  }

  return {
    'POST /news': {
      ...manager,
      summary:
        'Publish a post, now or at publishAt. With textUnread, an urgent one is also texted after 15 minutes',
      body: { clientId: uuid, title, body, ...OPTIONS },
      handler: writeOnce('post', createPost),
    },
    'PATCH /news/:id': {
      ...manager,
      summary: 'Edit a post. With notify, it becomes unread again',
      body: { 'title?': title, 'body?': body, ...OPTIONS, 'notify?': flag },
      handler: async ({ viewer, params, body: fields }) =>
        presentToManager(await write((tx) => editPost(tx, viewer, params.id, fields))),
    },
    'DELETE /news/:id': {
      ...manager,
      summary: 'Withdraw a post',
      handler: ({ viewer, params }) => write((tx) => withdrawPost(tx, viewer, params.id)),
    },
    'POST /news/:id/updates': {
      ...manager,
      summary: 'Add an update to an outage: a note, a new end, or that it is restored',
      body: {
        clientId: uuid,
        'text?': text(UPDATE_LIMITS.text),
        'endsAt?': dateTime,
        'restored?': flag,
        'notify?': flag,
      },
      handler: writeOnce('post update', (tx, viewer, fields, params) =>
        addOutageUpdate(tx, viewer, params.id, fields),
      ),
    },
    'GET /news/managed': {
      ...manager,
      summary: 'Published posts with their reach. The first page starts with every scheduled post',
      query: paging(),
      handler: listManaged,
    },
    'GET /news/audience': {
      ...manager,
      summary: 'How many apartments and people a post for these entrances reaches',
      query: { 'entrances?': entrances },
      handler: ({ query }) => describeAudience(db, query.entrances),
    },
    'GET /news/:id/reach': {
      role: 'manager',
      scope: postScope,
      summary: 'A post with the apartments that have not read it, and its texts',
      handler: async ({ row }) => ({ post: presentToManager(row), ...(await describeReach(context, row)) }),
    },
  };
}
