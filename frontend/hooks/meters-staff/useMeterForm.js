import { parseReading } from '@ras/rules/reading';
import { object, string } from 'yup';
import { useServerForm } from '@/hooks/useServerForm';
import { useRepeatableSend } from '@/hooks/useRepeatableSend';
import { withDialValues } from '@/services/meters/words';
import { showToast } from '@/stores/feedback';

export const dialValue = (t) =>
  string().test('value', t('meters:errors.invalid_value'), (text) => parseReading(text) !== null);

/** A form about `meter`, whose `save(values)` also gets a `clientId` among them. */
export function useMeterForm({ meter, fields, save, savedText, onSaved, ...form }) {
  const sendRepeatably = useRepeatableSend(form.draftKey);
  return useServerForm({
    ...form,
    schema: object(fields),
    submit: (values) =>
      sendRepeatably(values, save).catch((error) => {
        throw withDialValues(error, meter);
      }),
    onSaved() {
      showToast(savedText);
      onSaved();
    },
  });
}
