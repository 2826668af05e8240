import { parseReading } from '@ras/rules/reading';
import { object, string } from 'yup';
import { useServerForm } from '@/hooks/useServerForm';
import { withDialValues } from '@/services/meters/words';
import { showToast } from '@/stores/feedback';

export const dialValue = (t) =>
  string().test('value', t('meters:errors.invalid_value'), (text) => parseReading(text) !== null);

/** A form about `meter`, whose refusals name values as its dial shows them. */
export const useMeterForm = ({ meter, fields, submit, savedText, onSaved, ...form }) =>
  useServerForm({
    ...form,
    namespace: 'metersStaff',
    schema: object(fields),
    submit: (values, attempt) =>
      submit(values, attempt).catch((error) => {
        throw withDialValues(error, meter);
      }),
    onSaved() {
      showToast(savedText);
      onSaved();
    },
  });
