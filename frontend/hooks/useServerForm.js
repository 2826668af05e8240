import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '@/hooks/useDraft';
import { errorText } from '@/services/format';
import { confirm } from '@/stores/feedback';

const NO_EDITS = {};

/**
 * A formik form over the `saved` values, whose edits outlive the screen until they are saved or discarded.
 * `submit(values, editedNames)` gives false when the user backs out. `fieldOfError` puts a refusal beside its field.
 */
export function useServerForm({ draftKey, saved, schema, fieldOfError = {}, submit, onSaved }) {
  const { t } = useTranslation();
  const [edits, setEdits, clearEdits] = useDraft(draftKey, NO_EDITS);
  const form = useFormik({
    initialValues: { ...saved, ...edits },
    validationSchema: schema,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        const result = await submit(schema.cast(values), Object.keys(edits));
        if (result === false) return;
        clearEdits();
        onSaved(result);
      } catch (error) {
        const field = fieldOfError[error.code];
        if (field) setFieldError(field, errorText(error));
        else setStatus(errorText(error));
      }
    },
  });

  // Fields that were not edited follow the server. Formik's own reinitialising would also hide the errors.
  const { setValues } = form;
  const current = JSON.stringify({ ...saved, ...edits });
  useEffect(() => {
    setValues(JSON.parse(current), false);
  }, [current, setValues]);

  return {
    ...form,
    isEdited: edits !== NO_EDITS,
    setFieldValue(name, value) {
      setEdits((earlier) => ({ ...earlier, [name]: value }));
      return form.setFieldValue(name, value);
    },
    async discard() {
      const agreed = await confirm({
        title: t('edits.discardQuestion'),
        confirmLabel: t('edits.discard'),
        cancelLabel: t('back'),
        destructive: true,
      });
      if (!agreed) return;
      clearEdits();
      form.resetForm({ values: saved });
    },
  };
}

/** Sending only what was edited keeps another manager's changes to the other fields. */
export const only = (names, values) => Object.fromEntries(names.map((name) => [name, values[name]]));
