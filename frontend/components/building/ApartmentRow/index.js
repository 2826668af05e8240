import { premisesOf } from '@ras/rules/apartment';
import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';

const ICONS = { apartment: 'home', parking: 'car', storeroom: 'cube', commercial: 'storefront' };

const linesOf = ({ phone, name }) => [name, formatPhone(phone)].filter(Boolean);

export default function ApartmentRow({ apartment: { number, entrance, residents, hasApp }, onPress }) {
  const { t } = useTranslation('building');
  return (
    <ListRow
      icon={ICONS[premisesOf(number).kind]}
      tone={hasApp ? 'brand' : 'neutral'}
      title={t('apartment', { number })}
      meta={entrance && t('entrance', { number: entrance })}
      subtitle={residents.flatMap(linesOf).join('\n') || t('link.none')}
      onPress={onPress}
    >
      {residents.length > 0 && !hasApp && (
        <Text variant="small" tone="warning">
          {t('link.neverSignedIn')}
        </Text>
      )}
    </ListRow>
  );
}
