import { isStaff } from '@ras/rules/roles';
import { queryClient, refresh } from '../cache';
import i18n from '../i18n';
import { forgetPost, keepPost, listedPosts, prefetchPosts, refreshStaffViews } from './index';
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
import { excerptOf, postUrl, updateHeadline } from './words';

// More than a tray shows apart; a longer backlog is one summary.
const TRAY_SIZE = 20;

function takeNews(post) {
  keepPost(post);
  if (!post.read) noteUnread(post);
  refreshStaffViews();
}

function bodyOf(post) {
  const update = post.updates.at(-1);
  const text = update ? [updateHeadline(update), update.text].filter(Boolean).join('. ') : post.body;
  return excerptOf(post.urgent ? `${i18n.t('news:urgent')}. ${text}` : text);
}

const announce = (post) =>
  post.read
    ? []
    : [
        {
          id: notificationId(post.id, post.edition),
          category: 'news',
          title: post.title,
          body: bodyOf(post),
          url: postUrl(post),
          urgent: post.urgent,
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
    'news.planned': refreshStaffViews,
    'news.read': noteRead,
  },
  notifications: {
    'news.published': announce,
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
