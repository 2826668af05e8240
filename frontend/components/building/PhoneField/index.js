import { useTranslation } from 'react-i18next';
import FormField from '@/components/ui/FormField';

/** For someone else's number, so the device's own is not offered. */
export default function PhoneField({ form }) {
  const { t } = useTranslation('building');
  return (
    <FormField
      form={form}
      name="phone"
      label={t('phone')}
      icon="call-outline"
      placeholder="+7 900 000-00-00"
      inputMode="tel"
      autoComplete="off"
    />
  );
}
