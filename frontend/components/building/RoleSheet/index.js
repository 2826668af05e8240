import { formatPhone } from '@ras/rules/phone';
import { isStaff, ROLES } from '@ras/rules/roles';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import FormChips from '@/components/ui/FormChips';
import PhoneField from '@/components/building/PhoneField';
import Sheet from '@/components/modals/Sheet';
import Text from '@/components/ui/Text';
import { useRoleForm } from '@/hooks/building/useRoles';

export default function RoleSheet({ person, onClose }) {
  const { t } = useTranslation('building');
  const form = useRoleForm(person, onClose);
  return (
    <Sheet visible onClose={onClose} title={person ? formatPhone(person.phone) : t('staff.add')}>
      {!person && <PhoneField form={form} />}
      <FormChips
        form={form}
        name="role"
        label={t('staff.role')}
        values={person ? ROLES : ROLES.filter(isStaff)}
        labelOf={(role) => t(isStaff(role) ? `roles.${role}` : 'staff.notStaff')}
      />
      <Text tone="secondary">{t([`staff.rights.${form.values.role}`, 'unknownValue'])}</Text>
      <FormActions form={form} />
    </Sheet>
  );
}
