import { METER_LIMITS } from '@ras/rules/meter';
import { MAX_DECIMAL_DIGITS, MAX_WHOLE_DIGITS } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import FormChips from '@/components/ui/FormChips';
import FormDate from '@/components/ui/FormDate';

const counts = (least, most) => Array.from({ length: most - least + 1 }, (_, at) => least + at);

const DIGITS = {
  wholeDigits: counts(METER_LIMITS.minWholeDigits, MAX_WHOLE_DIGITS),
  decimalDigits: counts(0, MAX_DECIMAL_DIGITS),
};

export const deviceValues = ({ wholeDigits, decimalDigits, verifyBy }) => ({
  wholeDigits,
  decimalDigits,
  verifyBy: verifyBy ?? '',
});

/** The dial's digit counts and the verification date. */
export default function DeviceFields({ form }) {
  const { t } = useTranslation('metersStaff');
  return (
    <>
      {Object.entries(DIGITS).map(([name, values]) => (
        <FormChips key={name} {...{ form, name, values }} label={t(`form.${name}`)} labelOf={String} />
      ))}
      <FormDate form={form} name="verifyBy" label={t('form.verifyBy')} hint={t('form.verifyByHint')} />
    </>
  );
}
