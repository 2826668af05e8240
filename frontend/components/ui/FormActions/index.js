import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import { useReveal } from '@/components/ui/FormScroll';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import { errorText } from '@/services/format';
import Choice from './Choice';
import styles from './styles';

/**
 * The end of a `useServerForm` form: why sending failed, and the button or the choice that takes its place.
 * `labels` may reword `amend`, `anew` and `anyway`.
 */
export default function FormActions({ form, label, labels = {}, disabled, onSubmit = form.submitForm }) {
  const { t } = useTranslation();
  const { status, storedEarlier, movedOn, isSubmitting } = form;
  const problem = status
    ? errorText(status, form.namespace)
    : form.submitCount > 0 && !form.isValid && t('edits.checkFields');
  const way = (name, onPress, isOff) => ({
    label: labels[name] ?? t(`edits.${name}`),
    onPress,
    disabled: isOff || isSubmitting,
  });

  // What a try came to stands above the button, and on a small screen pushes it out of sight.
  const actions = useRef(null);
  const reveal = useReveal();
  const hasOutcome = form.submitCount > 0 && !isSubmitting && Boolean(status || storedEarlier || movedOn);
  useEffect(() => {
    if (hasOutcome) reveal(actions.current);
  }, [hasOutcome, reveal]);

  return (
    <Stack ref={actions} gap="sm">
      {problem ? <Notice tone="danger" text={problem} /> : null}
      {storedEarlier ? (
        <Choice
          title={t('edits.storedTitle')}
          text={t('edits.storedText')}
          lines={storedEarlier.lines}
          ways={[
            way('amend', storedEarlier.amend, disabled),
            way('keep', storedEarlier.keep),
            way('anew', storedEarlier.sendAnew, disabled),
          ]}
        />
      ) : movedOn ? (
        <Choice
          title={t('edits.movedTitle')}
          text={t(movedOn.lines.length > 0 ? 'edits.movedNow' : 'edits.movedText')}
          lines={movedOn.lines}
          ways={[
            way('anyway', movedOn.sendAnyway, disabled || movedOn.isLoading),
            way('discard', movedOn.dismiss),
          ]}
        />
      ) : (
        <View style={styles.row}>
          <Button
            label={label ?? t('save')}
            busy={isSubmitting}
            disabled={disabled}
            onPress={onSubmit}
            style={styles.submit}
          />
          {form.isEdited && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('edits.discard')}
              disabled={isSubmitting}
              onPress={form.discard}
            />
          )}
        </View>
      )}
    </Stack>
  );
}
