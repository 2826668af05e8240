import { parseApartmentNumber, parseArea } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { addApartment, changeApartment } from '@/services/building';
import { countText, limitedText } from '@/hooks/field-rules';
import { only, useServerForm } from '@/hooks/useServerForm';

const FIELDS = ['number', 'entrance', 'areaM2', 'accountNo'];

/** Edits `apartment`, or adds one when there is none. */
export function useApartmentForm(apartment, onSaved) {
  const { t } = useTranslation('building');
  return useServerForm({
    draftKey: `apartment:${apartment?.id ?? 'new'}`,
    saved: Object.fromEntries(FIELDS.map((name) => [name, String(apartment?.[name] ?? '')])),
    schema: object({
      number: string().test(
        'number',
        t('errors.invalid_apartment'),
        (text = '') => parseApartmentNumber(text) !== null,
      ),
      entrance: countText(t, LIMITS.entrance),
      areaM2: string()
        .trim()
        .test('area', t('errors.invalid_area'), (text) => !text || parseArea(text) !== null),
      accountNo: limitedText(t, LIMITS.accountNo),
    }),
    fieldOfError: { apartment_exists: 'number' },
    submit({ number, entrance, areaM2, accountNo }, edited) {
      const fields = {
        number: parseApartmentNumber(number),
        entrance: Number(entrance) || null,
        areaM2: parseArea(areaM2),
        accountNo,
      };
      return apartment ? changeApartment(apartment.id, only(edited, fields)) : addApartment(fields);
    },
    onSaved,
  });
}
