import { toDate } from '@/services/format';
import { useNow } from './useNow';

/** The date in the building, which turns at its midnight. */
export const useToday = () => toDate(useNow());
