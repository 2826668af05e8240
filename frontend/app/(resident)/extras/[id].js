import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import OrderForm from '@/components/money/OrderForm';
import EmptyState from '@/components/ui/EmptyState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useCatalogItem } from '@/hooks/money/useCatalog';
import { useApartment } from '@/hooks/useApartment';

export default function NewOrder() {
  const { t } = useTranslation('money');
  const { apartment } = useApartment();
  const { query, item } = useCatalogItem(useLocalSearchParams().id);
  if (!apartment) return <Redirect href="/" />;
  return (
    <Screen title={t('order.title')} subtitle={t('apartment', { number: apartment.number })}>
      <QueryState query={query}>
        {() =>
          item ? (
            <OrderForm item={item} apartment={apartment} />
          ) : (
            <EmptyState
              icon="pricetags"
              title={t('errors.item_withdrawn')}
              action={{ label: t('extras.title'), onPress: () => router.dismissTo('/extras') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
