import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useHasApartments } from '@/hooks/useHasApartments';

export default function SetUpHint() {
  const { t } = useTranslation('home');
  if (useHasApartments() !== false) return null;
  return (
    <Card gradient>
      <Text variant="heading">{t('setUp.title')}</Text>
      <Text tone="neutral">{t('setUp.text')}</Text>
      <Button label={t('setUp.fromFile')} onPress={() => router.push('/staff/import-register')} />
      <Button
        variant="secondary"
        label={t('setUp.byHand')}
        onPress={() => router.push('/staff/apartments')}
      />
    </Card>
  );
}
