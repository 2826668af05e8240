import { OPEN_STATUSES, residentCanCancel } from '@ras/rules/requests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import { useRequestMove } from '@/hooks/requests/useRequestMove';
import { useNow } from '@/hooks/useNow';

export function DispatcherNotice({ request, ...notice }) {
  const { t } = useTranslation('requests');
  const openChat = () => router.navigate(`/chat?thread=${request.apartmentId}`);
  return <Notice {...notice} action={{ label: t('writeToDispatcher'), onPress: openChat }} />;
}

/** Cancel, or once the visit has started, the way to the dispatcher. */
export default function ResidentActions({ request }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const buttonFor = useRequestMove(request);
  if (residentCanCancel(request, now)) return <Button variant="danger" {...buttonFor('cancelled')} />;
  if (!OPEN_STATUSES.includes(request.status)) return null;
  return <DispatcherNotice request={request} text={t('errors.visit_started')} />;
}
