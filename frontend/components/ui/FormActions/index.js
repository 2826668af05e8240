import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import styles from './styles';

/** The end of a `useServerForm` form: why saving failed, and the buttons. */
export default function FormActions({ form, label }) {
  const { t } = useTranslation();
  const problem = form.status ?? (form.submitCount > 0 && !form.isValid && t('edits.checkFields'));
  return (
    <Stack gap="sm">
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <View style={styles.row}>
        <Button
          label={label ?? t('save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.submit}
        />
        {form.isEdited && (
          <IconButton icon="arrow-undo-outline" label={t('edits.discard')} onPress={form.discard} />
        )}
      </View>
    </Stack>
  );
}
