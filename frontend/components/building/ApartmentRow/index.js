import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';

export default function ApartmentRow({ apartment: { number, entrance, residents }, onPress }) {
  const { t } = useTranslation('building');
  return (
    <ListRow
      icon="home"
      tone={residents.length > 0 ? 'brand' : 'neutral'}
      title={t('apartment', { number })}
      meta={entrance && t('entrance', { number: entrance })}
      subtitle={residents.map(({ phone }) => formatPhone(phone)).join('\n') || t('link.none')}
      subtitleLines={3}
      onPress={onPress}
    />
  );
}
