import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/services/format';
import { moveRequest } from '@/services/requests';
import { useConnection } from '@/stores/connection';
import { confirm, showToast } from '@/stores/feedback';

/** Gives `buttonFor(status)`: the props of a button that moves the request there. Cancelling asks first. */
export function useRequestMove(request) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const move = useMutation({
    mutationFn: (status) => moveRequest(request, status),
    onSuccess: (_, status) => showToast(t(`steps.${status}`)),
    onError: (error) => showToast(errorText(error, 'requests'), { tone: 'danger' }),
  });

  const askToCancel = () =>
    confirm({
      title: t('cancelling.title'),
      message: t(request.order?.status === 'paid' ? 'cancelling.paid' : 'cancelling.message'),
      confirmLabel: t('cancelling.yes'),
      cancelLabel: t('cancelling.no'),
      destructive: true,
    });

  return (status) => ({
    label: t(`moves.${status}`),
    busy: move.isPending && move.variables === status,
    disabled: !online || move.isPending,
    async onPress() {
      if (status !== 'cancelled' || (await askToCancel())) move.mutate(status);
    },
  });
}
