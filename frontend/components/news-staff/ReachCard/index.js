import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EventCard from '@/components/news/EventCard';
import PostMarks from '@/components/news/PostMarks';
import Card from '@/components/ui/Card';
import ProgressRing from '@/components/ui/ProgressRing';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { formatDateTime } from '@/services/format';
import { audienceText } from '@/services/news/words';
import styles from './styles';

export default function ReachCard({
  reach: { post, readIn, latestReadIn, apartments, apartmentsWithApp },
  now,
}) {
  const { t } = useTranslation('newsStaff');
  const cramped = useCramped();
  const summary = t('readIn', { read: readIn, count: apartments });
  const details = [
    t('withApp', { number: apartmentsWithApp }),
    latestReadIn < readIn && t('latestReadIn', { number: latestReadIn }),
    post.pinned && post.pinnedUntil && t('pinnedUntil', { time: formatDateTime(post.pinnedUntil) }),
  ];
  const notes = [post.publishedAt && formatDateTime(post.publishedAt), audienceText(post)];
  return (
    <Card gradient>
      <Text variant="heading">{post.title}</Text>
      <PostMarks post={post} now={now} note={notes.filter(Boolean).join(' · ')} />
      <EventCard post={post} now={now} />
      <Stack row>
        {post.publishedAt && !cramped && (
          <ProgressRing value={readIn} total={apartments} label={summary}>
            <Text variant="tab">{Math.floor((100 * readIn) / Math.max(apartments, 1))}%</Text>
          </ProgressRing>
        )}
        <View style={styles.words}>
          <Text variant="subheading">
            {post.publishedAt ? summary : t('goesOut', { time: formatDateTime(post.publishAt) })}
          </Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="small" tone="secondary">
              {detail}
            </Text>
          ))}
        </View>
      </Stack>
    </Card>
  );
}
