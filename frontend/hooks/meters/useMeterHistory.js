import { useQuery } from '@tanstack/react-query';
import { meterHistoryQuery } from '@/services/meters';

export const useMeterHistory = (meterId) => useQuery(meterHistoryQuery(meterId));
