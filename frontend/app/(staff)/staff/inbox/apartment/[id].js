import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ChatScreen from '@/components/chat/ChatScreen';
import CloseThread from '@/components/chat/CloseThread';
import { useApartmentDetails } from '@/hooks/building/useApartments';

export default function ApartmentThread() {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams();
  const apartment = useApartmentDetails(id).data;
  return (
    <ChatScreen
      asStaff
      thread={{ apartmentId: id }}
      title={t('apartment', { number: apartment?.number ?? '' })}
      subtitle={apartment?.residents.length === 0 && t('about.nobody')}
      action={{
        icon: 'home-outline',
        label: t('about.apartment'),
        onPress: () => router.navigate(`/staff/apartments/${id}`),
      }}
    >
      <CloseThread thread={{ apartmentId: id }} />
    </ChatScreen>
  );
}
