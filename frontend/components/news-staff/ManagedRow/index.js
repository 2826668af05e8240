import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostMarks from '@/components/news/PostMarks';
import ListRow from '@/components/ui/ListRow';
import { formatDateTime, formatRelative } from '@/services/format';
import { audienceText, lookOf } from '@/services/news/words';

export default function ManagedRow({ post, now }) {
  const { t } = useTranslation('newsStaff');
  const { publishedAt, publishAt, reach } = post;
  const { icon, tone } = publishedAt ? lookOf(post) : { icon: 'time-outline', tone: 'neutral' };
  const notes = [publishedAt && formatRelative(publishedAt, now), audienceText(post)];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={post.title}
      subtitle={
        publishedAt
          ? t('readIn', { read: reach.readIn, count: reach.apartments })
          : t('goesOut', { time: formatDateTime(publishAt) })
      }
      onPress={() => router.push(`/staff/news/${post.id}`)}
    >
      <PostMarks post={post} now={now} note={notes.filter(Boolean).join(' · ')} />
    </ListRow>
  );
}
