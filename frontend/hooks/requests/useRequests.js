import { OPEN_STATUSES } from '@ras/rules/requests';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PushService } from '@/services/push';
import {
  boardQuery,
  currentRequestsQuery,
  foundRequestsQuery,
  requestQuery,
  requestsQuery,
} from '@/services/requests';
import { notificationGroupOf } from '@/services/requests/notifications';

export const useRequests = (apartmentId) => useInfiniteQuery(requestsQuery(apartmentId));

export const useBoard = (status) => useInfiniteQuery(boardQuery(status));

export const useFoundRequests = (search) => useInfiniteQuery(foundRequestsQuery(search));

export function useCurrentRequests(apartmentId) {
  const items = useQuery(currentRequestsQuery(apartmentId)).data?.items ?? [];
  return {
    open: items.filter(({ status }) => OPEN_STATUSES.includes(status)),
    toRate: items.find(({ canRate }) => canRate),
  };
}

export function useRequest(id) {
  useEffect(() => {
    PushService.dismiss(notificationGroupOf(id));
  }, [id]);
  return useQuery(requestQuery(id));
}
