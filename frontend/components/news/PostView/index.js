import { standingUpdates } from '@ras/rules/news';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentRow from '@/components/news/DocumentRow';
import EventCard from '@/components/news/EventCard';
import PostMarks from '@/components/news/PostMarks';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import Timeline from '@/components/ui/Timeline';
import { useDocumentOpener } from '@/hooks/news/usePostTools';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, formatMoment } from '@/services/format';
import { audienceText, isForEveryone, updateHeadline } from '@/services/news/words';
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
  const opener = useDocumentOpener();
  const updates = standingUpdates(post);
  const notes = [
    formatDateTime(post.publishedAt ?? now),
    !isForEveryone(post) && audienceText(post),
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
      <EventCard post={post} now={now} />
      {updates.length > 0 && (
        <Card>
          <Timeline items={updates.map(stepOf).reverse()} />
        </Card>
      )}
      {(photoName || post.imageKey) && (
        <PhotoThumb name={photoName} photoKey={post.imageKey} size="full" style={styles.image} />
      )}
      <Suspense fallback={<Text variant="reading">{post.body}</Text>}>
        <LinkedText>{post.body}</LinkedText>
      </Suspense>
      {post.files?.map((file) => (
        <DocumentRow
          key={file.key}
          file={file}
          isOpening={opener.running?.key === file.key}
          onPress={() => opener.start(file)}
        />
      ))}
    </Stack>
  );
}
