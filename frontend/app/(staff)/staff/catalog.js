import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CatalogItemSheet from '@/components/money/CatalogItemSheet';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import { useWholeCatalog } from '@/hooks/money/useCatalog';
import { listItems } from '@/services/cache';
import { formatMoney } from '@/services/format';

export default function Catalog() {
  const { t } = useTranslation('moneyStaff');
  const catalog = useWholeCatalog();
  const [opened, setOpened] = useState(null);
  const edited = opened && (listItems(catalog.data).find(({ id }) => id === opened.id) ?? opened);
  return (
    <Screen
      title={t('catalog.title')}
      scroll={false}
      footer={<Button icon="add" label={t('catalog.add')} onPress={() => setOpened({})} />}
    >
      <PagedList
        query={catalog}
        empty={<EmptyState icon="sparkles" title={t('catalog.empty')} text={t('catalog.emptyText')} />}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={formatMoney(item.priceKop)}
            trailing={item.active ? null : <StatusPill label={t('catalog.hidden')} />}
            onPress={() => setOpened(item)}
          />
        )}
      />
      {edited && <CatalogItemSheet item={edited} onDone={() => setOpened(null)} />}
    </Screen>
  );
}
