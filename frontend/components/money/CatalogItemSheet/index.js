import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import SwitchRow from '@/components/ui/SwitchRow';
import { useCatalogItemForm } from '@/hooks/money/useCatalogItemForm';
import { errorText } from '@/services/format';

/** Edits `item`, or adds one when it has no id. */
export default function CatalogItemSheet({ item, onDone }) {
  const { t } = useTranslation('moneyStaff');
  const { form, close, failure } = useCatalogItemForm(item, onDone);
  return (
    <Sheet
      visible
      title={t(item.id ? 'catalog.edit' : 'catalog.new')}
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="danger" text={errorText(failure)} />}
          <Button label={t('save')} busy={form.isSubmitting} onPress={form.handleSubmit} />
        </>
      }
    >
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
    </Sheet>
  );
}
