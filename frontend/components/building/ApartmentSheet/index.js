import { PREMISES_KINDS } from '@ras/rules/apartment';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import Sheet from '@/components/modals/Sheet';
import FormChips from '@/components/ui/FormChips';
import FormField from '@/components/ui/FormField';
import { useApartmentForm } from '@/hooks/building/useApartmentForm';

export default function ApartmentSheet({ apartment, onClose, onSaved }) {
  const { t } = useTranslation('building');
  const form = useApartmentForm(apartment, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const field = (name) => ({ form, name, label: t(`fields.${name}`) });
  const optional = t('optional');
  return (
    <Sheet visible onClose={onClose} title={t(apartment ? 'apartments.edit' : 'apartments.add')}>
      <FormChips {...field('kind')} values={PREMISES_KINDS} labelOf={(kind) => t(`premisesKinds.${kind}`)} />
      <FormField {...field('number')} autoCapitalize="none" autoCorrect={false} />
      <FormField {...field('entrance')} hint={optional} inputMode="numeric" />
      <FormField {...field('areaM2')} hint={optional} inputMode="decimal" />
      <FormField {...field('accountNo')} hint={optional} autoCorrect={false} />
      <FormActions form={form} />
    </Sheet>
  );
}
