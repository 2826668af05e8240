import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { moveRequest } from '@/services/requests';
import { useConnection } from '@/stores/connection';

/** Gives `buttonFor(status)`: the props of a button that moves the request there. Cancelling asks first. */
export function useRequestMove(request) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const cancellation = {
    title: t('cancelling.title'),
    message: t(request.order?.status === 'paid' ? 'cancelling.paid' : 'cancelling.message'),
    confirmLabel: t('cancelling.yes'),
    cancelLabel: t('cancelling.no'),
    destructive: true,
  };
  const move = useAction({
    question: (status) => status === 'cancelled' && cancellation,
    run: (status) => moveRequest(request, status).then(() => t(`steps.${status}`)),
  });

  return (status) => ({
    label: t(`moves.${status}`),
    busy: move.running === status,
    disabled: !online || move.busy,
    onPress: () => move.start(status),
  });
}
