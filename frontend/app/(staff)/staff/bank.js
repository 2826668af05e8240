import { useTranslation } from 'react-i18next';
import BankForm from '@/components/money-staff/BankForm';
import Tracking from '@/components/money-staff/Tracking';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';

export default function Bank() {
  const { t } = useTranslation('moneyStaff');
  const settings = useSettings();
  return (
    <Screen title={t('bank.title')}>
      <Tracking />
      <SectionHeading title={t('bank.details')} />
      <Text tone="secondary">{t('bank.about')}</Text>
      {settings && <BankForm settings={settings} />}
    </Screen>
  );
}
