import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostRow from '@/components/news/PostRow';
import Button from '@/components/ui/Button';
import PagedList from '@/components/ui/PagedList';
import { useSteadyOrder } from '@/hooks/news/useSteadyOrder';
import styles from './styles';

export default function FeedList({ feed, view, isUnread, now, header, empty }) {
  const { t } = useTranslation('news');
  const list = useRef(null);
  const { shown, waiting, release, onScroll, touchHandlers } = useSteadyOrder(feed.posts, view);

  function showNewPosts() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    release();
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...touchHandlers}>
        <PagedList
          ref={list}
          testID="feed"
          query={feed.query}
          items={shown}
          header={header}
          empty={empty}
          onScroll={onScroll}
          renderItem={({ item }) => <PostRow post={item} unread={isUnread(item)} now={now} />}
        />
      </View>
      {waiting > 0 && (
        <View role="status" style={styles.newPosts}>
          <Button compact icon="arrow-up" label={t('newPosts', { count: waiting })} onPress={showNewPosts} />
        </View>
      )}
    </View>
  );
}
