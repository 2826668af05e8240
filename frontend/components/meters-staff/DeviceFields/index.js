import { METER_LIMITS } from '@ras/rules/meter';
import { MAX_DECIMAL_DIGITS, MAX_WHOLE_DIGITS } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Chips from '@/components/ui/Chips';
import DateField from '@/components/ui/DateField';

const counts = (least, most) =>
  Array.from({ length: most - least + 1 }, (_, at) => ({ value: least + at, label: String(least + at) }));

const DIGITS = {
  wholeDigits: counts(METER_LIMITS.minWholeDigits, MAX_WHOLE_DIGITS),
  decimalDigits: counts(0, MAX_DECIMAL_DIGITS),
};

export const deviceValues = ({ wholeDigits, decimalDigits, verifyBy }) => ({
  wholeDigits,
  decimalDigits,
  verifyBy: verifyBy || null,
});

/** The dial's digit counts and the verification date. */
export default function DeviceFields({ form }) {
  const { t } = useTranslation('metersStaff');
  const bound = (name) => ({
    label: t(`form.${name}`),
    value: form.values[name] ?? '',
    onChange: (value) => form.setFieldValue(name, value),
  });
  return (
    <>
      {Object.entries(DIGITS).map(([name, options]) => (
        <Chips key={name} showLabel options={options} {...bound(name)} />
      ))}
      <DateField {...bound('verifyBy')} hint={t('form.verifyByHint')} />
    </>
  );
}
