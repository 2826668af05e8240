import { isOutageOver } from '@ras/rules/news';
import { isStaff } from '@ras/rules/roles';
import { queryClient, refresh } from '../cache';
import { serverNow } from '../clock';
import { forgetPost, keepPost, listedPosts, prefetchPosts, refreshStaffViews } from './index';
import { newsKeys } from './keys';
import {
  keepCountCurrent,
  noteRead,
  noteUnread,
  notificationId,
  READ_MARK,
  readMarkKind,
  unreadNow,
  unreadQuery,
} from './unread';
import { postUrl, summaryOf } from './words';

// More than a tray shows apart; a longer backlog is one summary.
const TRAY_SIZE = 20;

function takeNews(post) {
  keepPost(post);
  if (!post.read) noteUnread(post);
  refreshStaffViews();
}

const wordsOf = (post) => ({ title: post.title, body: summaryOf(post, serverNow()) });

const announce = (post) =>
  post.read
    ? []
    : [
        {
          id: notificationId(post.id, post.edition),
          category: 'news',
          ...wordsOf(post),
          url: postUrl(post),
          urgent: post.urgent && !isOutageOver(post, serverNow()),
        },
      ];

function withdrawRead({ id, edition, upTo }) {
  if (id) return { withdraw: notificationId(id, edition) };
  const unread = unreadNow();
  if (unread && Object.keys(unread).length === 0) return { withdraw: notificationId() };
  return listedPosts()
    .filter((post) => post.edition <= upTo)
    .sort((a, b) => b.edition - a.edition)
    .slice(0, TRAY_SIZE)
    .map((post) => ({ withdraw: notificationId(post.id) }));
}

export default {
  events: {
    'news.published': takeNews,
    'news.renewed': takeNews,
    'news.changed': (post) => {
      keepPost(post);
      // A pin or another entrance can make an old post unread, by rules that the server applies.
      refresh(unreadQuery.queryKey);
      refreshStaffViews();
    },
    'news.withdrawn': ({ id }) => {
      forgetPost(id);
      noteRead({ id, edition: Infinity });
      refreshStaffViews();
    },
    'news.planned': ({ id }) => {
      refresh(newsKeys.post(id));
      refreshStaffViews();
    },
    'news.read': noteRead,
  },
  notifications: {
    'news.published': announce,
    'news.changed': (post) => ({ reword: notificationId(post.id), ...wordsOf(post) }),
    'news.renewed': (post) => [{ withdraw: notificationId(post.id) }, ...announce(post)],
    'news.withdrawn': ({ id }) => ({ withdraw: notificationId(id) }),
    'news.read': withdrawRead,
  },
  outbox: { [READ_MARK]: readMarkKind },
  async prefetch({ me }) {
    if (me.apartments.length === 0 && !isStaff(me.user.role)) return;
    await Promise.all([queryClient.prefetchQuery(unreadQuery), prefetchPosts()]);
  },
  watch: keepCountCurrent,
};
