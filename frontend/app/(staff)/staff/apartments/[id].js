import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApartmentFacts from '@/components/building/ApartmentFacts';
import ApartmentSheet from '@/components/building/ApartmentSheet';
import LinkedPhones from '@/components/building/LinkedPhones';
import ApartmentMeters from '@/components/meters-staff/ApartmentMeters';
import ApartmentMoney from '@/components/money-staff/ApartmentMoney';
import Button from '@/components/ui/Button';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useApartmentDeletion, useApartmentDetails } from '@/hooks/building/useApartments';
import { useIsManager } from '@/hooks/useIsManager';

export default function Apartment() {
  const { t } = useTranslation('building');
  const { id } = useLocalSearchParams();
  const isManager = useIsManager();
  const query = useApartmentDetails(id);
  const deletion = useApartmentDeletion();
  const [editing, setEditing] = useState(false);
  const edit = { icon: 'create-outline', label: t('apartments.edit'), onPress: () => setEditing(true) };

  return (
    <Screen
      title={t('apartment', { number: query.data?.number ?? '' })}
      action={isManager && query.data && edit}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(apartment) => (
          <>
            <ApartmentFacts apartment={apartment} />
            <Button
              variant="secondary"
              icon="chatbubbles-outline"
              label={t('apartments.chat')}
              onPress={() => router.navigate(`/staff/inbox/apartment/${id}`)}
            />
            <Button
              variant="secondary"
              icon="construct-outline"
              label={t('requests:form.title')}
              onPress={() => router.push(`/staff/requests/new?apartmentId=${id}`)}
            />
            <LinkedPhones apartment={apartment} canChange={isManager} />
            <ApartmentMoney apartment={apartment} />
            <ApartmentMeters apartmentId={id} />
            {isManager && (
              <Button
                variant="danger"
                icon="trash-outline"
                label={t('deletion.label')}
                busy={deletion.busy}
                onPress={() => deletion.start(apartment)}
              />
            )}
            {editing && <ApartmentSheet apartment={apartment} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
