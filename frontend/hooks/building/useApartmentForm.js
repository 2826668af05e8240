import { parseApartmentNumber, parseArea, premisesOf } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { countText, limitedText } from '@/hooks/field-rules';
import { only, useServerForm } from '@/hooks/useServerForm';
import { addApartment, changeApartment } from '@/services/building';
import { labelledLines } from './labelled-lines';

const DETAILS = ['entrance', 'areaM2', 'accountNo'];

const fieldsOf = ({ kind, number, entrance, areaM2, accountNo }) => ({
  number: parseApartmentNumber(number, kind),
  entrance: Number(entrance) || null,
  areaM2: parseArea(areaM2),
  accountNo,
});

/** Edits `apartment`, or adds one when there is none. */
export function useApartmentForm(apartment, onSaved) {
  const { t } = useTranslation('building');
  return useServerForm({
    draftKey: `apartment:${apartment?.id ?? 'new'}`,
    saved: {
      ...premisesOf(apartment?.number ?? ''),
      ...Object.fromEntries(DETAILS.map((name) => [name, String(apartment?.[name] ?? '')])),
    },
    version: apartment?.version,
    describe: (values) => [
      t('apartment', { number: fieldsOf(values).number ?? values.number }),
      ...labelledLines(t, only(DETAILS, values)),
    ],
    schema: object({
      number: string().test(
        'number',
        t('errors.invalid_apartment'),
        (text = '', { parent }) => parseApartmentNumber(text, parent.kind) !== null,
      ),
      entrance: countText(t, LIMITS.entrance),
      areaM2: string()
        .trim()
        .test('area', t('errors.invalid_area'), (text) => !text || parseArea(text) !== null),
      accountNo: limitedText(t, LIMITS.accountNo),
    }),
    namespace: 'building',
    fieldOfError: { apartment_exists: 'number' },
    submit(values, { clientId, version, edited }) {
      if (!apartment) return addApartment({ clientId, ...fieldsOf(values) });
      const changed = edited.map((name) => (name === 'kind' ? 'number' : name));
      return changeApartment(apartment.id, { clientId, version, ...only(changed, fieldsOf(values)) });
    },
    amend: apartment
      ? undefined
      : ({ id, version }, values, { clientId }) =>
          changeApartment(id, { clientId, version, ...fieldsOf(values) }),
    onSaved,
  });
}
