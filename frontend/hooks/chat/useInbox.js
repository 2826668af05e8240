import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { listItems } from '@/services/cache';
import { inboxQuery, personQuery } from '@/services/chat/threads';

export function useInbox() {
  const query = useInfiniteQuery(inboxQuery);
  return { query, threads: listItems(query.data) };
}

export const usePerson = (id) => useQuery(personQuery(id));
