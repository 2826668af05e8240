import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ApartmentRow from '@/components/building/ApartmentRow';
import Invitation from '@/components/building/Invitation';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useApartmentsWithoutApp } from '@/hooks/building/useApartments';
import { useReach } from '@/hooks/building/useReach';

export default function Invite() {
  const { t } = useTranslation('building');
  const reach = useReach().data;
  const query = useApartmentsWithoutApp();
  const missing = reach ? reach.apartments - reach.withApp : 0;

  const header = (
    <Stack>
      <Invitation reach={reach} />
      {missing > 0 && (
        <>
          <SectionHeading title={t('invite.missing', { missing })} />
          <Text tone="secondary">{t('invite.reach', reach)}</Text>
        </>
      )}
    </Stack>
  );
  const empty =
    reach?.apartments === 0 ? (
      <EmptyState icon="business" title={t('apartments.empty')} text={t('apartments.emptyHint')} />
    ) : (
      <EmptyState icon="checkmark-circle" title={t('invite.everyone')} text={t('invite.everyoneText')} />
    );
  return (
    <Screen scroll={false} title={t('invite.title')}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <ApartmentRow apartment={item} onPress={() => router.push(`/staff/apartments/${item.id}`)} />
        )}
      />
    </Screen>
  );
}
