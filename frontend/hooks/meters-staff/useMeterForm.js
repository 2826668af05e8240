import { parseReading } from '@ras/rules/reading';
import { object, string } from 'yup';
import { limitedText } from '@/hooks/building/field-rules';
import { useServerForm } from '@/hooks/building/useServerForm';
import { dialText } from '@/services/meter-words';
import { showToast } from '@/stores/feedback';
import { useClientId } from './useClientId';

export const requiredText = (t, limit) => limitedText(t, limit).required(t('required'));
export const dialValue = (t) =>
  string().test('value', t('meters:errors.invalid_value'), (text) => parseReading(text) !== null);

function withDialValues(error, meter) {
  const values = ['previous', 'next'].filter((name) => error.details?.[name]);
  const shown = Object.fromEntries(values.map((name) => [name, dialText(error.details[name], meter)]));
  return Object.assign(error, { details: { ...error.details, ...shown } });
}

/** A form about `meter`, whose `save(values, clientId)` is safe to try again. */
export function useMeterForm({ meter, fields, save, savedText, onSaved, ...form }) {
  const clientIdFor = useClientId();
  return useServerForm({
    ...form,
    schema: object(fields),
    submit: (values) =>
      save(values, clientIdFor(values)).catch((error) => {
        throw withDialValues(error, meter);
      }),
    onSaved() {
      showToast(savedText);
      onSaved();
    },
  });
}
