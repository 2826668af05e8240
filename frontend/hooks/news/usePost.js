import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useMe } from '@/hooks/useMe';
import { reportCrash } from '@/services/device/crash-reports';
import { isForeground, onForegroundChange } from '@/services/device/foreground';
import { listedPosts, postQuery } from '@/services/news';
import { markRead } from '@/services/news/unread';
import { useRecentPosts } from './useRecentPosts';
import { useUnread } from './useUnread';

/** A query of one post, answered from the lists where they hold it. Being on screen marks it read. */
export function usePost(id) {
  const kept = useRecentPosts().find((post) => post.id === id);
  const { data, error, refetch } = useQuery({ ...postQuery(id), enabled: !kept });
  const isGone = !kept && error?.status === 404;
  const post = isGone ? undefined : (kept ?? data ?? listedPosts().find((listed) => listed.id === id));

  const { isUnread } = useUnread();
  // A post from before a person's link has no dot, and the manager must still learn that they saw it.
  const apartments = useMe().data?.apartments ?? [];
  const predatesLink =
    apartments.length > 0 && apartments.every(({ linkedAt }) => post?.edition < Date.parse(linkedAt));
  const edition = post && (isUnread(post) || predatesLink) ? post.edition : null;
  useFocusEffect(
    useCallback(() => {
      if (!edition) return undefined;
      const mark = (isSeen) => isSeen && markRead({ id, edition }).catch(reportCrash);
      mark(isForeground());
      return onForegroundChange(mark);
    }, [id, edition]),
  );

  return { data: post, error: post ? null : error, refetch, isGone };
}
