import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import SlotPicker from '@/components/requests/SlotPicker';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useReschedule } from '@/hooks/requests/useSlots';
import { errorText } from '@/services/format';
import { visitOf } from '@/services/requests/words';

export default function RescheduleSheet({ request, onClose }) {
  const { t } = useTranslation('requestsStaff');
  const { slot, setSlot, save, busy, failure } = useReschedule(request, onClose);
  const footer = (
    <>
      {failure && <Notice tone="danger" text={errorText(failure, 'requests')} />}
      <Button label={t('save')} busy={busy} disabled={!slot || slot.id === request.slotId} onPress={save} />
    </>
  );
  return (
    <Sheet visible title={t('reschedule')} onClose={onClose} footer={footer}>
      <Text tone="secondary">{t('currentVisit', { visit: visitOf(request) })}</Text>
      <SlotPicker category={request.category} value={slot} onChange={setSlot} />
    </Sheet>
  );
}
