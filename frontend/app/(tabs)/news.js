import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FeedFilters from '@/components/news/FeedFilters';
import FeedList from '@/components/news/FeedList';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useFeed } from '@/hooks/news/useFeed';
import { useUnread } from '@/hooks/news/useUnread';
import { useNow } from '@/hooks/useNow';

const EMPTY_ICONS = { feed: 'newspaper-outline', unread: 'checkmark-done', found: 'search' };

export default function News() {
  const { t } = useTranslation('news');
  const [search, setSearch] = useState('');
  const [chip, setChip] = useState('all');
  const now = useNow();
  const unread = useUnread();
  const feed = useFeed({ search, chip, unread, now });

  const lack = chip === 'unread' && search === '' ? 'unread' : feed.isFiltered ? 'found' : 'feed';
  function showAll() {
    setSearch('');
    setChip('all');
  }

  return (
    <Screen
      scroll={false}
      title={t('title')}
      action={{
        icon: 'checkmark-done',
        label: t('readAll'),
        disabled: unread.count === 0,
        onPress: unread.readAll,
      }}
    >
      <FeedList
        feed={feed}
        view={`${chip} ${search}`}
        isUnread={unread.isUnread}
        now={now}
        header={
          <FeedFilters
            search={search}
            onSearch={setSearch}
            chip={chip}
            onChip={setChip}
            unread={unread}
            isPartial={feed.isPartial}
          />
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[lack]}
            title={t(`empty.${lack}.title`)}
            text={t(`empty.${lack}.text`)}
            action={feed.isFiltered ? { label: t('showAll'), onPress: showAll } : undefined}
          />
        }
      />
    </Screen>
  );
}
