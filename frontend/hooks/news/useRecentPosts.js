import { useInfiniteQuery } from '@tanstack/react-query';
import { listItems } from '@/services/cache';
import { recentPostsQuery } from '@/services/news';

export const useRecentPosts = () => listItems(useInfiniteQuery(recentPostsQuery).data);
