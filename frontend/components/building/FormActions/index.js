import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';

/** The end of a `useServerForm` form: why saving failed, and the buttons. */
export default function FormActions({ form, label }) {
  const { t } = useTranslation('building');
  const problem = form.status ?? (form.submitCount > 0 && !form.isValid && t('checkFields'));
  return (
    <Stack gap="sm">
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Button label={label ?? t('save')} busy={form.isSubmitting} onPress={form.submitForm} />
      {form.isEdited && <Button variant="ghost" label={t('discard')} onPress={form.discard} />}
    </Stack>
  );
}
