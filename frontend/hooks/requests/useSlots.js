import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { toDate } from '@/services/format';
import { freeSlotsQuery, removeSlot, slotQuery, weekSlotsQuery } from '@/services/requests/slots';
import { slotText } from '@/services/requests/words';

/**
 * The free slots of a category by day. The chosen one stays listed when it fills, since the booking that
 * filled it may be the user's own, unanswered.
 */
export function useFreeSlots(category, chosen) {
  const query = useQuery(freeSlotsQuery(category));
  const slots = [
    ...(chosen?.id ? [chosen] : []),
    ...(query.data ?? []).filter(({ id }) => id !== chosen?.id),
  ];
  const order = ({ start, end, id }) => `${start}${end}${id}`;
  slots.sort((one, other) => (order(one) < order(other) ? -1 : 1));
  const dates = [...new Set(slots.map(({ start }) => toDate(start)))];
  return { query, dates, slotsOn: (date) => slots.filter(({ start }) => toDate(start) === date) };
}

export const useWeekSlots = (monday) => useQuery(weekSlotsQuery(monday));

export const useSlot = (id) => useQuery(slotQuery(id));

export function useSlotRemoval(onRemoved) {
  const { t } = useTranslation('requestsStaff');
  return useAction({
    question: (slot) => ({
      title: t('slots.removeTitle'),
      message: slotText(slot),
      confirmLabel: t('delete'),
      destructive: true,
    }),
    run: (slot) =>
      removeSlot(slot.id)
        .then(onRemoved)
        .then(() => t('slots.removed')),
    namespace: 'requestsStaff',
  });
}
