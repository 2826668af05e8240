import { formatPhone, parsePhone } from '@ras/rules/phone';
import { isManager, isStaff } from '@ras/rules/roles';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useMe } from '@/hooks/useMe';
import { setRole, staffQuery } from '@/services/building';
import { showToast } from '@/stores/feedback';
import { phoneText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';

export const useStaffList = () => useInfiniteQuery(staffQuery);

/** Changes the role of `person`, or gives one to a typed phone when there is no person. */
export function useRoleForm(person, onSaved) {
  const { t } = useTranslation('building');
  const ownPhone = useMe().data.user.phone;

  return useServerForm({
    draftKey: `role:${person?.id ?? 'new'}`,
    saved: { phone: person?.phone ?? '', role: person?.role ?? 'dispatcher' },
    version: person?.version,
    describe: ({ phone, role }) => [
      formatPhone(parsePhone(phone) ?? phone),
      t([`roles.${role}`, 'unknownValue']),
    ],
    schema: object({ phone: phoneText(t) }),
    namespace: 'profile',
    question({ phone: typed, role }) {
      const phone = parsePhone(typed);
      const stepsDown = phone === ownPhone && !isManager(role);
      return {
        title: t([`staff.question.${role}`, 'confirm'], { phone: formatPhone(phone) }),
        message: t([stepsDown ? 'staff.steppingDown' : `staff.rights.${role}`, 'unknownValue']),
        destructive: stepsDown || !isStaff(role),
      };
    },
    submit: (values, { clientId, version }) => setRole({ clientId, version, ...values }),
    onSaved() {
      onSaved();
      showToast(t('saved'));
    },
  });
}
