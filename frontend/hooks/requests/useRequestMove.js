import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { markEmergency, moveRequest } from '@/services/requests';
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
    question: ({ status }) => status === 'cancelled' && cancellation,
    run: (step, { clientId }) =>
      moveRequest(request, { ...step, clientId }).then(() => t(`steps.${step.status}`)),
    namespace: 'requests',
  });

  return (status) => ({
    label: t(`moves.${status}`),
    busy: move.running?.status === status,
    disabled: !online || move.busy,
    onPress: () => move.start({ status, version: request.version }),
  });
}

export const useEmergencyMark = (request) =>
  useAction({
    run: async (emergency) => void (await markEmergency(request, emergency)),
    namespace: 'requests',
  });
