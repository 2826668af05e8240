import { POST_KINDS } from '@ras/rules/news';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import SearchField from '@/components/ui/SearchField';
import Text from '@/components/ui/Text';
import { lookOf } from '@/services/news/words';

export default function FeedFilters({ search, onSearch, chip, onChip, unread, isPartial }) {
  const { t } = useTranslation('news');
  const options = [
    { value: 'all', label: t('all') },
    { value: 'unread', label: t('chips.unread'), count: unread.count || undefined },
    ...POST_KINDS.map((kind) => ({ value: kind, label: t(`chips.${kind}`), icon: lookOf({ kind }).icon })),
  ];
  return (
    <>
      <SearchField label={t('searchLabel')} value={search} onChangeText={onSearch} />
      <Chips scroll label={t('chips.label')} options={options} value={chip} onChange={onChip} />
      {chip === 'unread' && unread.count > 0 && (
        <Button
          variant="secondary"
          compact
          icon="checkmark-done"
          label={t('readAll')}
          onPress={unread.readAll}
        />
      )}
      {isPartial && (
        <Text variant="small" tone="secondary" role="status">
          {t('savedOnly')}
        </Text>
      )}
    </>
  );
}
