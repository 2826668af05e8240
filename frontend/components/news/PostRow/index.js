import { isEventAhead, latestNote } from '@ras/rules/news';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostMarks from '@/components/news/PostMarks';
import Photo from '@/components/photos/Photo';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import { formatRelative } from '@/services/format';
import { eventWords, excerptOf, gistOf, lookOf, postUrl } from '@/services/news/words';
import styles from './styles';

function PostRow({ post, unread, now }) {
  const { t } = useTranslation('news');
  const cramped = useCramped();
  const { icon, tone } = lookOf(post);
  const event = isEventAhead(post, now) && eventWords(post, now);
  return (
    <Tappable
      testID="post-row"
      onPress={() => router.push(postUrl(post))}
      style={[styles.row, unread && styles.unreadRow]}
    >
      <View style={styles.line}>
        {!cramped && <TintedIcon name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={cramped ? 6 : 4}>
            {post.title}
          </Text>
          {event && (
            <Text variant="subheading" tone={event.tone}>
              {event.when}
            </Text>
          )}
        </View>
        <View style={styles.dotPlace}>
          {unread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="small" tone="secondary" numberOfLines={post.imageKey ? 3 : 2} style={styles.words}>
          {excerptOf(latestNote(post) || gistOf(post.body))}
        </Text>
        {post.imageKey && !cramped && <Photo photoKey={post.imageKey} size="thumb" style={styles.thumb} />}
      </View>
      <PostMarks post={post} now={now} note={formatRelative(post.publishedAt, now)} />
    </Tappable>
  );
}

export default memo(PostRow);
