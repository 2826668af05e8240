import { periodsOn, readingDay } from '@ras/rules/reading-window';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

/** Where today stands among the windows. The staff's screens open only once the settings are there. */
export const usePeriods = () => periodsOn(useToday(), useSettings());

export const useReadingDay = (period) => readingDay(period, useToday(), useSettings());
