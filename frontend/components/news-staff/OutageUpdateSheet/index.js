import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import MomentField from '@/components/news-staff/MomentField';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import Field from '@/components/ui/Field';
import Notice from '@/components/ui/Notice';
import SwitchRow from '@/components/ui/SwitchRow';
import { useOutageUpdate } from '@/hooks/news-staff/useOutageUpdate';
import { errorText } from '@/services/format';
import { showToast } from '@/stores/feedback';

const TYPES = ['newEnd', 'restored', 'note'];

export default function OutageUpdateSheet({ post, onClose }) {
  const { t } = useTranslation('newsStaff');
  const { form, change, problems, sending, send } = useOutageUpdate(post, () => {
    onClose();
    showToast(t('done.updated'));
  });
  const limit = UPDATE_LIMITS.text;
  const footer = (
    <>
      {sending.error && <Notice tone="danger" text={errorText(sending.error, 'newsStaff')} />}
      <Button label={t('publish')} busy={sending.isPending} onPress={send} />
    </>
  );
  return (
    <Sheet visible onClose={onClose} title={t('update.title')} footer={footer}>
      <Chips
        label={t('update.title')}
        options={TYPES.map((value) => ({ value, label: t(`update.${value}`) }))}
        value={form.type}
        onChange={(type) => change({ type })}
      />
      {form.type === 'newEnd' && (
        <MomentField
          name="endsAt"
          value={form.endsAt}
          problem={problems.endsAt}
          onChange={(endsAt) => change({ endsAt })}
        />
      )}
      <Field
        multiline
        label={t('update.text')}
        limit={limit}
        value={form.text}
        onChangeText={(text) => change({ text })}
        error={problems.text ? t(`problems.${problems.text}`, { limit }) : undefined}
      />
      <SwitchRow
        label={t('fields.notify')}
        hint={t('hints.notify')}
        value={form.notify}
        onChange={(notify) => change({ notify })}
      />
    </Sheet>
  );
}
