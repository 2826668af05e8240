import { useQuery } from '@tanstack/react-query';
import { reachQuery } from '@/services/building';

export const useReach = () => useQuery(reachQuery);
