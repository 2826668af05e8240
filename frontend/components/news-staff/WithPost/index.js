import { useLocalSearchParams } from 'expo-router';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useReach } from '@/hooks/news-staff/useManagedPosts';

function Existing({ id, title, children }) {
  const reach = useReach(id);
  if (reach.data) return children(reach.data.post);
  return (
    <Screen title={title}>
      <QueryState query={reach} />
    </Screen>
  );
}

/** Calls `children` with the live post that the address names, or with nothing for a new one. */
export default function WithPost({ title, children }) {
  const { id } = useLocalSearchParams();
  return id ? <Existing {...{ id, title }}>{children}</Existing> : children();
}
