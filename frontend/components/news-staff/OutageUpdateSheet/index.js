import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import MomentField from '@/components/news-staff/MomentField';
import Chips from '@/components/ui/Chips';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import SwitchRow from '@/components/ui/SwitchRow';
import { useOutageUpdate } from '@/hooks/news-staff/useOutageUpdate';
import { showToast } from '@/stores/feedback';

// Each type with the key of its label.
const WHILE_OFF = { newEnd: 'newEnd', restored: 'restored', note: 'note' };
const ONCE_RESTORED = { note: 'note', newEnd: 'offAgain' };

export default function OutageUpdateSheet({ post, onClose }) {
  const { t } = useTranslation('newsStaff');
  const form = useOutageUpdate(post, () => {
    onClose();
    showToast(t('done.updated'));
  });
  const types = Object.entries(post.restoredAt ? ONCE_RESTORED : WHILE_OFF);
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('update.title')}
      footer={<FormActions form={form} label={t('publish')} />}
    >
      <Chips
        label={t('update.title')}
        options={types.map(([value, key]) => ({ value, label: t(`update.${key}`) }))}
        value={form.values.type}
        onChange={(type) => form.change({ type })}
      />
      {form.values.type === 'newEnd' && <MomentField form={form} name="endsAt" />}
      <FormField multiline form={form} name="text" label={t('update.text')} limit={UPDATE_LIMITS.text} />
      <SwitchRow
        label={t('fields.notify')}
        hint={t('hints.notify')}
        value={form.values.notify}
        onChange={(notify) => form.change({ notify })}
      />
    </Sheet>
  );
}
