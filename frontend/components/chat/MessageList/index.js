import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Bubble from '@/components/chat/Bubble';
import Button from '@/components/ui/Button';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import QueryState from '@/components/ui/QueryState';
import { PageInsets } from '@/components/ui/Screen/insets';
import Text from '@/components/ui/Text';
import { useThread } from '@/hooks/chat/useThread';
import { useNow } from '@/hooks/useNow';
import { isWithdrawn } from '@/services/cache';
import { formatDay, toDate } from '@/services/format';
import styles from './styles';

const byKey = (bubble) => bubble.key;
// Scrolled this little, the list still shows its newest message.
const NEAR_THE_END = 40;
const KEEP_PLACE = { minIndexForVisible: 0 };

/** The list is upside down: it opens at the newest message, and its end is the thread's beginning. */
export default function MessageList({ thread, asStaff, intro, empty }) {
  const { t } = useTranslation('chat');
  const { gutter } = use(PageInsets);
  const [showsNewest, setShowsNewest] = useState(true);
  const {
    query,
    bubbles: all,
    hasUnseen,
    userId,
    retry,
    discard,
  } = useThread(thread, { asStaff, showsNewest });
  const bubbles = isWithdrawn(query) ? [] : all;
  const list = useRef(null);
  const now = useNow();

  const ownNewest = bubbles[0]?.senderId === userId && bubbles[0].key;
  const isEmpty = bubbles.length === 0;
  useEffect(() => {
    if (ownNewest) list.current.scrollToOffset({ offset: 0 });
  }, [ownNewest]);
  useEffect(() => {
    if (!isEmpty) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isEmpty]);

  // At large text the introduction is taller than the screen, and must be read from its start.
  const showIntro = (_, height) => {
    if (intro && isEmpty) list.current?.scrollToOffset({ offset: height, animated: false });
  };
  const loadEarlier = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  function renderBubble({ item, index }) {
    const earlier = bubbles[index + 1];
    const startsDay = !earlier || toDate(earlier.sentAt) !== toDate(item.sentAt);
    return (
      <View style={styles.row}>
        {startsDay && (
          <Text variant="smallLabel" tone="secondary" center style={styles.day}>
            {formatDay(item.sentAt, { now })}
          </Text>
        )}
        <Bubble bubble={item} userId={userId} asStaff={asStaff} onRetry={retry} onDiscard={discard} />
      </View>
    );
  }

  let beginning = intro;
  if (query.isFetchingNextPage) beginning = <LoadingState />;
  else if (query.isFetchNextPageError) beginning = <ErrorState error={query.error} onRetry={loadEarlier} />;

  return (
    <>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        role="log"
        aria-label={t('messages')}
        data={bubbles}
        keyExtractor={byKey}
        renderItem={renderBubble}
        ListFooterComponent={
          <View style={styles.beginning}>
            {beginning}
            {(isEmpty || !query.data) && <QueryState query={query}>{() => empty}</QueryState>}
          </View>
        }
        ListFooterComponentStyle={isEmpty && styles.fill}
        onContentSizeChange={showIntro}
        onScroll={({ nativeEvent }) => setShowsNewest(nativeEvent.contentOffset.y < NEAR_THE_END)}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={showsNewest ? undefined : KEEP_PLACE}
        onEndReached={loadEarlier}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={[styles.fill, { paddingHorizontal: gutter }]}
      />
      {hasUnseen && (
        <View role="status" style={styles.marker}>
          <Button
            compact
            icon="arrow-down"
            label={t('newMessage')}
            onPress={() => list.current.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}
