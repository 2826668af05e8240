import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ApartmentChoice from '@/components/requests-staff/ApartmentChoice';
import RequestForm from '@/components/requests/RequestForm';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useApartmentDetails } from '@/hooks/building/useApartments';
import { useMessage } from '@/hooks/chat/useInbox';
import { staffFormPath } from '@/services/requests';

function FormFor({ apartmentId, messageId }) {
  const { t } = useTranslation('requests');
  const apartment = useApartmentDetails(apartmentId);
  const message = useMessage(messageId);
  const awaited = [apartment, messageId && message].find((query) => query && !query.data);
  if (awaited) {
    return (
      <Screen title={t('form.title')}>
        <QueryState query={awaited}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <RequestForm
      asStaff
      apartment={apartment.data}
      message={message.data}
      returnTo={staffFormPath({ apartmentId, messageId })}
    />
  );
}

export default function NewStaffRequest() {
  const { apartmentId, messageId } = useLocalSearchParams();
  if (apartmentId) return <FormFor key={apartmentId} apartmentId={apartmentId} messageId={messageId} />;
  return <ApartmentChoice onChoose={({ id }) => router.setParams({ apartmentId: id })} />;
}
