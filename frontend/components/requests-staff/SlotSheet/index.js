import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import StaffRequestRow from '@/components/requests-staff/StaffRequestRow';
import Button from '@/components/ui/Button';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import QueryState from '@/components/ui/QueryState';
import Text from '@/components/ui/Text';
import { useSlotPlacesForm } from '@/hooks/requests/useSlotPlacesForm';
import { useSlot, useSlotRemoval } from '@/hooks/requests/useSlots';
import { useNow } from '@/hooks/useNow';
import { isWithdrawn } from '@/services/cache';
import { slotText } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';

function SlotDetails({ slot, onClose }) {
  const { t } = useTranslation('requestsStaff');
  const online = useConnection((connection) => connection.online);
  const form = useSlotPlacesForm(slot, onClose);
  const removal = useSlotRemoval(onClose);
  return (
    <>
      {slot.requests.length === 0 && <Text tone="secondary">{t('slots.nobody')}</Text>}
      {slot.requests.map((request) => (
        <StaffRequestRow key={request.id} request={request} onLeave={onClose} />
      ))}
      <FormField form={form} name="capacity" label={t('series.capacity')} inputMode="numeric" />
      <FormActions form={form} disabled={!form.isEdited} />
      {slot.booked === 0 && (
        <Button
          variant="danger"
          label={t('slots.remove')}
          busy={removal.busy}
          disabled={!online}
          onPress={() => removal.start(slot)}
        />
      )}
    </>
  );
}

/** Who holds a slot, and its number of places. */
export default function SlotSheet({ slot, onClose }) {
  const now = useNow();
  const query = useSlot(slot.id);
  // Removed by a colleague, or here with its answer lost.
  const isGone = isWithdrawn(query);
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  return (
    <Sheet visible title={slotText(slot, now)} onClose={onClose}>
      <QueryState query={query}>{(live) => <SlotDetails slot={live} onClose={onClose} />}</QueryState>
    </Sheet>
  );
}
