import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostMarks from '@/components/news/PostMarks';
import Card from '@/components/ui/Card';
import ProgressRing from '@/components/ui/ProgressRing';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatDateTime, formatMoment } from '@/services/format';
import { entrancesText } from '@/services/news/words';
import styles from './styles';

export default function ReachCard({ reach: { post, readIn, apartments, texts }, now }) {
  const { t } = useTranslation('newsStaff');
  const summary = t('readIn', { read: readIn, count: apartments });
  const details = [
    texts.dueAt && t('texts.due', { time: formatMoment(texts.dueAt, now) }),
    texts.sent > 0 && t('texts.sent', { number: texts.sent }),
    texts.failed > 0 && t('texts.failed', { number: texts.failed }),
    post.pinned && post.pinnedUntil && t('pinnedUntil', { time: formatDateTime(post.pinnedUntil) }),
  ];
  const notes = [post.publishedAt && formatDateTime(post.publishedAt), entrancesText(post.entrances)];
  return (
    <Card gradient>
      <Text variant="heading">{post.title}</Text>
      <PostMarks post={post} now={now} note={notes.filter(Boolean).join(' · ')} />
      <Stack row>
        {post.publishedAt && (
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
