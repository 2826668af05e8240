import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';

export default function HomeMoney() {
  const { t } = useTranslation('money');
  return (
    <Card gradient>
      <TintedIcon name="wallet" />
      <Text variant="heading">{t('noBills')}</Text>
      <Text tone="neutral">{t('noBillsText')}</Text>
    </Card>
  );
}
