import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import SlotPicker from '@/components/requests/SlotPicker';
import FormActions from '@/components/ui/FormActions';
import Text from '@/components/ui/Text';
import { useRescheduleForm } from '@/hooks/requests/useRescheduleForm';
import { useNow } from '@/hooks/useNow';
import { visitOf } from '@/services/requests/words';

export default function RescheduleSheet({ request, onClose }) {
  const { t } = useTranslation('requestsStaff');
  const now = useNow();
  const form = useRescheduleForm(request, onClose);
  return (
    <Sheet visible title={t('reschedule')} onClose={onClose}>
      <Text tone="secondary">{t('currentVisit', { visit: visitOf(request, now) })}</Text>
      <SlotPicker
        category={request.category}
        value={form.values.slot}
        error={form.status ? undefined : form.errorOf('slot')}
        onChange={(slot) => form.change({ slot })}
      />
      <FormActions form={form} />
    </Sheet>
  );
}
