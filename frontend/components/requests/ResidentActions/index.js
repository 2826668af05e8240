import { OPEN_STATUSES, residentCanCancel } from '@ras/rules/requests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import { useRequestMove } from '@/hooks/requests/useRequestMove';
import { useApartment } from '@/hooks/useApartment';
import { useNow } from '@/hooks/useNow';

/** Cancel, or once the visit has started, the way to the dispatcher. */
export default function ResidentActions({ request }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const { select } = useApartment();
  const buttonFor = useRequestMove(request);
  function openChat() {
    select(request.apartmentId);
    router.navigate('/chat');
  }
  if (residentCanCancel(request, now)) return <Button variant="danger" {...buttonFor('cancelled')} />;
  if (!OPEN_STATUSES.includes(request.status)) return null;
  return (
    <Notice text={t('errors.visit_started')} action={{ label: t('writeToDispatcher'), onPress: openChat }} />
  );
}
