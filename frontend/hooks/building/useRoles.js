import { formatPhone, parsePhone } from '@ras/rules/phone';
import { isManager, isStaff } from '@ras/rules/roles';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useMe } from '@/hooks/useMe';
import { setRole, staffQuery } from '@/services/building';
import { confirm, showToast } from '@/stores/feedback';
import { phoneText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';

export const useStaffList = () => useInfiniteQuery(staffQuery);

/** Changes the role of `person`, or gives one to a typed phone when there is no person. */
export function useRoleForm(person, onSaved) {
  const { t } = useTranslation('building');
  const ownPhone = useMe().data.user.phone;

  function ask(phone, role) {
    const stepsDown = phone === ownPhone && !isManager(role);
    return confirm({
      title: t(`staff.question.${role}`, { phone: formatPhone(phone) }),
      message: t(stepsDown ? 'staff.steppingDown' : `staff.rights.${role}`),
      destructive: stepsDown || !isStaff(role),
    });
  }

  return useServerForm({
    draftKey: `role:${person?.id ?? 'new'}`,
    saved: { phone: person?.phone ?? '', role: person?.role ?? 'dispatcher' },
    schema: object({ phone: phoneText(t) }),
    async submit({ phone: typed, role }) {
      const phone = parsePhone(typed);
      return (await ask(phone, role)) && setRole(phone, role);
    },
    onSaved() {
      onSaved();
      showToast(t('saved'));
    },
  });
}
