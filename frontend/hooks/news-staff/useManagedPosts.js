import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDraft } from '@/hooks/useDraft';
import { entrancesQuery, managedPostsQuery, reachQuery } from '@/services/news/staff';

export const useManagedPosts = () => useInfiniteQuery(managedPostsQuery);

export const useReach = (id) => useQuery(reachQuery(id));

export const useEntrances = () => useQuery(entrancesQuery).data ?? [];

export const useNewPostDraft = () => useDraft('post:new', null)[0];
