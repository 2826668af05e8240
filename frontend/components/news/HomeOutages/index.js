import { currentOutages, outageState } from '@ras/rules/news';
import { router } from 'expo-router';
import ListRow from '@/components/ui/ListRow';
import { useRecentPosts } from '@/hooks/news/useRecentPosts';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { formatRange } from '@/services/format';
import { lookOf, OUTAGE_TONES, outageHeadline, postUrl } from '@/services/news/words';
import styles from './styles';

export default function HomeOutages() {
  const apartments = useMe().data?.apartments ?? [];
  const now = useNow();
  return currentOutages(useRecentPosts(), apartments, now).map((post) => {
    const state = outageState(post, now);
    return (
      <ListRow
        key={post.id}
        icon={lookOf(post).icon}
        tone={OUTAGE_TONES[state]}
        title={outageHeadline(post, now)}
        subtitle={
          state === 'near'
            ? formatRange(post.startsAt, post.endsAt, now)
            : post.updates.at(-1)?.text || post.title
        }
        subtitleLines={3}
        onPress={() => router.push(postUrl(post))}
        style={styles[state]}
      />
    );
  });
}
