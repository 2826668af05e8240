import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import EventCard from '@/components/news/EventCard';
import PostMarks from '@/components/news/PostMarks';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import Timeline from '@/components/ui/Timeline';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, formatMoment } from '@/services/format';
import { entrancesText, updateHeadline } from '@/services/news/words';
import styles from './styles';

// The link finder is large, and a browser would otherwise load it before Home.
const LinkedText = lazy(() => import('@/components/news/LinkedText'));

const stepOf = (update) => ({
  title: updateHeadline(update),
  subtitle: update.text,
  meta: formatDateTime(update.at),
  tone: update.restored ? 'brand' : 'warning',
});

/** A post as residents see it. `photoName` is an image that is still only on this phone. */
export default function PostView({ post, photoName }) {
  const { t } = useTranslation('news');
  const now = useNow();
  const notes = [
    formatDateTime(post.publishedAt ?? now),
    post.entrances && entrancesText(post.entrances),
    post.editedAt && t('edited', { time: formatMoment(post.editedAt, now) }),
  ];
  return (
    <Stack>
      <Stack gap="sm">
        <Text variant="heading" selectable>
          {post.title}
        </Text>
        <PostMarks post={post} now={now} note={notes.filter(Boolean).join(' · ')} showsOutage={false} />
      </Stack>
      {post.startsAt && <EventCard post={post} now={now} />}
      {post.updates.length > 0 && (
        <Card>
          <Timeline items={post.updates.map(stepOf).reverse()} />
        </Card>
      )}
      {(photoName || post.imageKey) && (
        <PhotoThumb name={photoName} photoKey={post.imageKey} size="full" style={styles.image} />
      )}
      <Suspense fallback={<Text variant="reading">{post.body}</Text>}>
        <LinkedText>{post.body}</LinkedText>
      </Suspense>
    </Stack>
  );
}
