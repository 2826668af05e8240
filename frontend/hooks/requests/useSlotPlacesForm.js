import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useServerForm } from '@/hooks/useServerForm';
import { changeSlot } from '@/services/requests/slots';
import { showToast } from '@/stores/feedback';
import { capacityRule } from './capacity-rule';

export function useSlotPlacesForm(slot, onDone) {
  const { t } = useTranslation('requestsStaff');
  return useServerForm({
    draftKey: `slot:${slot.id}`,
    saved: { capacity: String(slot.capacity) },
    version: slot.version,
    schema: object({ capacity: capacityRule(t, Math.max(slot.booked, 1)) }),
    describe: ({ capacity }) => [t('slots.places', { capacity })],
    submit: ({ capacity }, { clientId, version }) =>
      changeSlot(slot.id, { capacity: Number(capacity), clientId, version }),
    namespace: 'requestsStaff',
    onSaved() {
      onDone();
      showToast(t('saved'));
    },
  });
}
