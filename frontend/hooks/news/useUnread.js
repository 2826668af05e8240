import { useQuery } from '@tanstack/react-query';
import { useOutbox } from '@/hooks/useOutbox';
import { errorText } from '@/services/format';
import { markAllRead, READ_MARK, unreadQuery, withoutMarked } from '@/services/news/unread';
import { showToast } from '@/stores/feedback';

export function useUnread() {
  const { data = {}, refetch } = useQuery(unreadQuery);
  const { items } = useOutbox(READ_MARK);
  const editions = withoutMarked(
    data,
    items.map((item) => item.payload),
  );
  return {
    count: Object.keys(editions).length,
    isUnread: (post) => post.id in editions,
    readAll: () => markAllRead(editions).catch((error) => showToast(errorText(error), { tone: 'danger' })),
    refetch,
  };
}
