import { currentOutages, latestNote } from '@ras/rules/news';
import { router } from 'expo-router';
import EventCard from '@/components/news/EventCard';
import { useRecentPosts } from '@/hooks/news/useRecentPosts';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { audienceText, isForEveryone, postUrl } from '@/services/news/words';

export default function HomeOutages() {
  const now = useNow();
  const apartments = useMe().data?.apartments ?? [];
  const placeOf = (post) => apartments.length > 1 && !isForEveryone(post) && audienceText(post);
  return currentOutages(useRecentPosts(), apartments, now).map((post) => (
    <EventCard
      key={post.id}
      post={post}
      now={now}
      note={[placeOf(post), latestNote(post)].filter(Boolean).join(' · ')}
      onPress={() => router.push(postUrl(post))}
    />
  ));
}
