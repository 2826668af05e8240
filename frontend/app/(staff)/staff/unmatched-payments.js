import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AssignSheet from '@/components/money-staff/AssignSheet';
import UnmatchedPayment from '@/components/money-staff/UnmatchedPayment';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useUnmatchedPayments } from '@/hooks/money-staff/useAccounts';
import { listItems } from '@/services/cache';

export default function UnmatchedPayments() {
  const { t } = useTranslation('moneyStaff');
  const query = useUnmatchedPayments();
  const [chosenId, setChosenId] = useState(null);
  const chosen = listItems(query.data).find(({ id }) => id === chosenId);
  return (
    <Screen title={t('unmatched.title')} scroll={false}>
      <PagedList
        query={query}
        header={listItems(query.data).length > 0 && <Text tone="secondary">{t('unmatched.about')}</Text>}
        renderItem={({ item }) => <UnmatchedPayment payment={item} onPress={() => setChosenId(item.id)} />}
        empty={
          <EmptyState icon="checkmark-circle" title={t('unmatched.empty')} text={t('unmatched.emptyText')} />
        }
      />
      {chosen && <AssignSheet payment={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}
