import { useShallow } from 'zustand/react/shallow';
import { discardItem, retryItem } from '@/services/outbox';
import { useOutboxStore } from '@/stores/outbox';

/** The unsent items of one kind, oldest first, in one lane or in all. */
export function useOutbox(kind, lane) {
  const matches = (item) => item.kind === kind && (lane === undefined || item.lane === lane);
  const items = useOutboxStore(useShallow((outbox) => outbox.items.filter(matches)));
  return { items, retry: retryItem, discard: discardItem };
}
