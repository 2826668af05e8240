import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen';

export default function News() {
  const { t } = useTranslation('home');
  return <Screen title={t('tabs.news')} />;
}
