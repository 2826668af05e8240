import { useTranslation } from 'react-i18next';
import Text from '@/components/ui/Text';
import { decimalMark } from '@/services/format';

/** Whichever of an apartment's entrance, area and account are known. */
export default function ApartmentFacts({ apartment: { entrance, areaM2, accountNo }, variant }) {
  const { t } = useTranslation('profile');
  const facts = [
    entrance && t('entrance', { number: entrance }),
    areaM2 && t('area', { area: String(areaM2).replace('.', decimalMark()) }),
    accountNo && t('account', { number: accountNo }),
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return (
    <Text variant={variant} tone="secondary" selectable>
      {facts.join(' · ')}
    </Text>
  );
}
