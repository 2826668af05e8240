import { RESIDENCY_KINDS } from '@ras/rules/roles';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import FormChips from '@/components/ui/FormChips';
import FormField from '@/components/ui/FormField';
import PhoneField from '@/components/building/PhoneField';
import { useLinkForm } from '@/hooks/building/useLinks';

export default function LinkForm({ apartment, link, phone, onSaved }) {
  const { t } = useTranslation('building');
  const form = useLinkForm({ apartment, link, phone, onSaved });
  return (
    <>
      {!phone && <PhoneField form={form} />}
      <FormField
        form={form}
        name="name"
        label={t('link.name')}
        hint={t('link.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormChips
        form={form}
        name="kind"
        label={t('link.kind')}
        values={RESIDENCY_KINDS}
        labelOf={(kind) => t(`kinds.${kind}`)}
      />
      <FormActions form={form} label={t(link ? 'save' : 'link.submit')} />
    </>
  );
}
