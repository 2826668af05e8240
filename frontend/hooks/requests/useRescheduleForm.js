import { useTranslation } from 'react-i18next';
import { useServerForm } from '@/hooks/useServerForm';
import { rescheduleRequest } from '@/services/requests';
import { afterSlotRefusal } from '@/services/requests/slots';
import { slotText, visitOf, wordFor } from '@/services/requests/words';
import { showToast } from '@/stores/feedback';

export function useRescheduleForm(request, onDone) {
  const { t } = useTranslation('requests');
  const form = useServerForm({
    draftKey: `reschedule:${request.id}`,
    saved: { slot: null },
    version: request.version,
    validate: ({ slot }) => (slot ? {} : { slot: t('form.needSlot') }),
    describe: ({ slot }) =>
      slot ? [slotText(slot)] : [visitOf(request), wordFor('statuses', request.status)],
    submit: ({ slot }, { clientId, version }) =>
      rescheduleRequest(request, { slotId: slot.id, clientId, version }),
    namespace: 'requests',
    onSaved({ version }) {
      if (version !== request.version) showToast(t('steps.rescheduled'));
      onDone();
    },
    onRefused: (error) => afterSlotRefusal(error, () => form.change({ slot: null })),
  });
  return form;
}
