import { useLocalSearchParams } from 'expo-router';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useReach } from '@/hooks/news-staff/useManagedPosts';
import { isWithdrawn } from '@/services/cache';

function Existing({ id, title, children }) {
  const reach = useReach(id);
  if (reach.data) return children({ post: reach.data.post, isWithdrawn: isWithdrawn(reach) });
  return (
    <Screen title={title}>
      <QueryState query={reach} />
    </Screen>
  );
}

/** Calls `children` with `{ post, isWithdrawn }` for the post that the address names. A new one has neither. */
export default function WithPost({ title, children }) {
  const { id } = useLocalSearchParams();
  return id ? <Existing {...{ id, title }}>{children}</Existing> : children({});
}
