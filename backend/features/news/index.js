import { LIMITS } from '@ras/rules/limits';
import { POST_KINDS } from '@ras/rules/news';
import { isStaff } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { mapOf, page, whole } from '../../platform/http/answers.js';
import { flag, object, oneOf, paging, seq, text } from '../../platform/http/schemas.js';
import { postPresenters } from './events.js';
import { managerRoutes } from './manager-routes.js';
import { feedJson } from './pages.js';
import { createPostCache, isAddressed, mayOpen } from './post-cache.js';
import { postAnswer, presentPost } from './present.js';
import { createReadTests, forgetReader, markAllRead, markRead, noteEarlierReader } from './reads.js';
import { findPost } from './store.js';
import { sendUrgentTexts } from './texts.js';
import { endLapsedPin, hasLapsedPin, isDue, publishIfDue } from './saving.js';

const EVERY_TEN_SECONDS = '*/10 * * * * *';
const unreadAnswer = object({ editions: mapOf(whole) });

export default function news(context) {
  const { write, feed } = context;
  const allPosts = createPostCache(context);
  const readTestOf = createReadTests(context);

  async function openPost(viewer, id) {
    const post = (await allPosts()).byId.get(id);
    return mayOpen(viewer, post) ? post : null;
  }
  const postScope = scope.custom('audience', (_db, { viewer, params }) => openPost(viewer, params.id));

  const describePost = async (viewer, post) => ({
    ...presentPost(post, isStaff(viewer.role)),
    read: (await readTestOf(viewer))(post),
  });

  async function unreadPosts(viewer) {
    const isRead = await readTestOf(viewer);
    return (await allPosts()).published.filter((post) => !isRead(post) && isAddressed(viewer, post));
  }

  const unreadEditions = async (viewer) => ({
    editions: Object.fromEntries((await unreadPosts(viewer)).map(({ id, edition }) => [id, edition])),
  });

  async function readOne({ viewer, row, body }) {
    const edition = body.edition ?? row.edition;
    await write(async (tx) => {
      const post = await findPost(tx, row.id);
      if (post?.state !== 'published' || edition > post.edition) return;
      await (edition === post.edition ? markRead : noteEarlierReader)(tx, viewer.id, post);
    });
    await feed.settle();
    return describePost(viewer, row);
  }

  async function readAll({ viewer, body }) {
    const upTo = Math.min(body.upTo ?? Infinity, (await allPosts()).stamp);
    await write((tx) => markAllRead(tx, viewer.id, upTo));
    await feed.settle();
    return unreadEditions(viewer);
  }

  const catchUp = (list, isOverdue, change) => async () => {
    for (const { id } of (await allPosts())[list].filter(isOverdue)) await write((tx) => change(tx, id));
  };

  return {
    routes: {
      'GET /news': {
        summary: 'The feed: pinned posts, then the rest, each newest first',
        role: 'member',
        scope: scope.self,
        query: { ...paging(), 'q?': text(LIMITS.postTitle), 'kind?': oneOf(POST_KINDS), 'unread?': flag },
        returns: page(postAnswer),
        async handler({ viewer, query }, reply) {
          const json = feedJson(await allPosts(), viewer, await readTestOf(viewer), query);
          reply.type('application/json; charset=utf-8');
          return json;
        },
      },
      'GET /news/unread': {
        summary: 'The edition of every unread post, by its id',
        role: 'member',
        scope: scope.self,
        returns: unreadAnswer,
        handler: ({ viewer }) => unreadEditions(viewer),
      },
      'GET /news/:id': {
        summary: 'One post',
        role: 'member',
        scope: postScope,
        returns: postAnswer,
        handler: ({ viewer, row }) => describePost(viewer, row),
      },
      'POST /news/:id/read': {
        summary: 'Mark a post read. After a mark for an earlier edition it stays unread',
        role: 'member',
        scope: postScope,
        body: { 'edition?': seq },
        returns: postAnswer,
        handler: readOne,
      },
      'POST /news/read-all': {
        summary: 'Mark every post read, or those up to an edition. Gives what is still unread',
        role: 'member',
        scope: scope.self,
        body: { 'upTo?': seq },
        returns: unreadAnswer,
        handler: readAll,
      },
      ...managerRoutes(context, { allPosts, postScope }),
    },
    events: postPresenters(allPosts),
    photos: { post: async (viewer, id) => (await openPost(viewer, id)) !== null },
    jobs: [
      {
        name: 'publish scheduled posts',
        every: EVERY_TEN_SECONDS,
        run: catchUp('scheduled', isDue, publishIfDue),
      },
      {
        name: 'end pins',
        every: EVERY_TEN_SECONDS,
        purges: true,
        run: catchUp('everPinned', hasLapsedPin, endLapsedPin),
      },
      { name: 'text urgent posts', every: EVERY_TEN_SECONDS, run: () => sendUrgentTexts(context) },
    ],
    hooks: {
      describeViewer: async (viewer) => ({ unreadNews: (await unreadPosts(viewer)).length }),
      deleteAccount: forgetReader,
    },
  };
}
