import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RequestRow from '@/components/requests/RequestRow';
import { titleOf } from '@/services/requests/words';

export default function StaffRequestRow({ request, onLeave, ...row }) {
  const { t } = useTranslation();
  function open() {
    onLeave?.();
    router.push(`/staff/requests/${request.id}`);
  }
  return (
    <RequestRow
      request={request}
      title={`${t('apartmentShort', { number: request.apartmentNumber })} · ${titleOf(request)}`}
      onPress={open}
      {...row}
    />
  );
}
