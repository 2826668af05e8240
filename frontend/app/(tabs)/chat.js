import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen';

export default function Chat() {
  const { t } = useTranslation('home');
  return <Screen title={t('tabs.chat')} />;
}
