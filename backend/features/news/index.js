import { LIMITS } from '@ras/rules/limits';
import { POST_KINDS } from '@ras/rules/news';
import { scope } from '../../platform/access/rules.js';
import { flag, oneOf, paging, seq, text } from '../../platform/http/schemas.js';
import { createBoard, isAddressed, mayOpen } from './board.js';
import { postPresenters } from './events.js';
import { managerRoutes } from './manager-routes.js';
import { feedJson } from './pages.js';
import { createReadTests, forgetReader, markAllRead, markRead } from './reads.js';
import { presentPost } from './store.js';
import { sendUrgentTexts } from './texts.js';
import { catchUpPost, isOverdue } from './writing.js';

const EVERY_TEN_SECONDS = '*/10 * * * * *';

export default function news(context) {
  const { write, feed } = context;
  const board = createBoard(context);
  const readTestOf = createReadTests(context);

  async function openPost(viewer, id) {
    const post = (await board()).byId.get(id);
    return mayOpen(viewer, post) ? post : null;
  }
  const postScope = scope.custom('entrance', (_db, { viewer, params }) => openPost(viewer, params.id));

  const describePost = async (viewer, post) => ({
    ...presentPost(post),
    read: (await readTestOf(viewer))(post),
  });

  async function unreadPosts(viewer) {
    const isRead = await readTestOf(viewer);
    return (await board()).published.filter((post) => !isRead(post) && isAddressed(viewer, post));
  }

  const unreadEditions = async (viewer) => ({
    editions: Object.fromEntries((await unreadPosts(viewer)).map(({ id, edition }) => [id, edition])),
  });

  async function readOne({ viewer, row, body }) {
    const isCurrent = row.edition !== null && (body.edition ?? row.edition) === row.edition;
    if (isCurrent) await write((tx) => markRead(tx, viewer.id, row));
    await feed.settle();
    return describePost(viewer, row);
  }

  async function readAll({ viewer, body }) {
    const upTo = Math.min(body.upTo ?? Infinity, (await board()).stamp);
    await write((tx) => markAllRead(tx, viewer.id, upTo));
    await feed.settle();
    return unreadEditions(viewer);
  }

  async function catchUpPosts() {
    const { scheduled, everPinned } = await board();
    for (const { id } of [...scheduled, ...everPinned].filter(isOverdue))
      await write((tx) => catchUpPost(tx, id));
  }

  return {
    routes: {
      'GET /news': {
        summary: 'The feed: pinned posts, then the rest, each newest first',
        role: 'member',
        scope: scope.self,
        query: { ...paging(), 'q?': text(LIMITS.postTitle), 'kind?': oneOf(POST_KINDS), 'unread?': flag },
        async handler({ viewer, query }, reply) {
          const page = feedJson(await board(), viewer, await readTestOf(viewer), query);
          reply.type('application/json; charset=utf-8');
          return page;
        },
      },
      'GET /news/unread': {
        summary: 'The edition of every unread post, by its id',
        role: 'member',
        scope: scope.self,
        handler: ({ viewer }) => unreadEditions(viewer),
      },
      'GET /news/:id': {
        summary: 'One post',
        role: 'member',
        scope: postScope,
        handler: ({ viewer, row }) => describePost(viewer, row),
      },
      'POST /news/:id/read': {
        summary: 'Mark a post read. A mark for an earlier edition changes nothing',
        role: 'member',
        scope: postScope,
        body: { 'edition?': seq },
        handler: readOne,
      },
      'POST /news/read-all': {
        summary: 'Mark every post read, or those up to an edition. Gives what is still unread',
        role: 'member',
        scope: scope.self,
        body: { 'upTo?': seq },
        handler: readAll,
      },
      ...managerRoutes(context, { board, postScope }),
    },
    events: postPresenters(board),
    photos: { post: async (viewer, id) => (await openPost(viewer, id)) !== null },
    jobs: [
      { name: 'publish scheduled posts and end pins', every: EVERY_TEN_SECONDS, run: catchUpPosts },
      { name: 'text urgent posts', every: EVERY_TEN_SECONDS, run: () => sendUrgentTexts(context) },
    ],
    hooks: {
      describeViewer: async (viewer) => ({ unreadNews: (await unreadPosts(viewer)).length }),
      deleteAccount: forgetReader,
    },
  };
}
