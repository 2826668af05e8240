import { BANK_FIELDS, BANK_LIMITS } from '@ras/rules/bank';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import { useBankForm } from '@/hooks/money-staff/useBankForm';

export default function BankForm({ settings }) {
  const { t } = useTranslation('moneyStaff');
  const form = useBankForm(settings);
  return (
    <>
      {BANK_FIELDS.map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t([`bank.labels.${name}`, `money:bank.fields.${name}`])}
          inputMode={name in BANK_LIMITS || name === 'kpp' ? 'text' : 'numeric'}
          autoCorrect={false}
        />
      ))}
      <FormActions form={form} />
    </>
  );
}
