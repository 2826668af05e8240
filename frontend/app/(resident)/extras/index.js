import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useCatalog } from '@/hooks/money/useCatalog';
import { formatMoney } from '@/services/format';

const renderItem = ({ item }) => (
  <ListRow title={item.title} onPress={() => router.push(`/extras/${item.id}`)}>
    <Text variant="reading" tone="brand">
      {formatMoney(item.priceKop)}
    </Text>
  </ListRow>
);

export default function ExtraServices() {
  const { t } = useTranslation('money');
  return (
    <Screen title={t('extras.title')} scroll={false}>
      <PagedList
        query={useCatalog()}
        renderItem={renderItem}
        empty={<EmptyState icon="sparkles" title={t('extras.empty')} text={t('extras.emptyText')} />}
      />
    </Screen>
  );
}
