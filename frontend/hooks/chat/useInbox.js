import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsManager } from '@/hooks/useIsManager';
import { blockedQuery, inboxQuery, messageQuery, personQuery } from '@/services/chat/office';

export const useInbox = () => useInfiniteQuery(inboxQuery);

export const useBlocked = () => useInfiniteQuery({ ...blockedQuery, enabled: useIsManager() });

export const usePerson = (id) => useQuery(personQuery(id));

export const useMessage = (id) => useQuery({ ...messageQuery(id), enabled: Boolean(id) });
