import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import Sheet from '@/components/modals/Sheet';
import FormField from '@/components/ui/FormField';
import SwitchRow from '@/components/ui/SwitchRow';
import { useCatalogItemForm } from '@/hooks/money/useCatalogItemForm';

/** Edits `item`, or adds one when it has no id. */
export default function CatalogItemSheet({ item, onDone }) {
  const { t } = useTranslation('moneyStaff');
  const form = useCatalogItemForm(item, onDone);
  return (
    <Sheet visible title={t(item.id ? 'catalog.edit' : 'catalog.new')} onClose={onDone}>
      <FormField form={form} name="title" label={t('catalog.name')} />
      <FormField
        form={form}
        name="price"
        label={t('catalog.price')}
        hint={item.id && t('catalog.priceHint')}
        suffix="₽"
        inputMode="decimal"
      />
      <SwitchRow
        label={t('catalog.active')}
        value={form.values.active}
        onChange={(active) => form.setFieldValue('active', active)}
      />
      <FormActions form={form} />
    </Sheet>
  );
}
