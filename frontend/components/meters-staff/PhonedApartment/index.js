import { devicesOf, takesStaffEntry } from '@ras/rules/meter';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PhonedForm from '@/components/meters-staff/PhonedForm';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import { usePeriods } from '@/hooks/meters-staff/usePeriods';
import { useMe } from '@/hooks/useMe';
import { metersInPeriodQuery } from '@/services/meters/staff';
import { monthText } from '@/services/meters/words';

export default function PhonedApartment({ apartment, period, onDone }) {
  const { t } = useTranslation('metersStaff');
  const query = useQuery(metersInPeriodQuery(apartment.id, period));
  const periods = usePeriods();
  const role = useMe().data?.user.role;
  const title = t('apartment', { number: apartment.number });
  const action = {
    label: t('phoned.openMeters'),
    onPress: () => router.push(`/staff/apartments/${apartment.id}`),
  };

  return (
    <QueryState query={query}>
      {({ items }) => {
        const all = devicesOf(items).flat();
        const meters = all.filter((meter) => takesStaffEntry(meter, role, periods));
        if (meters.length > 0) return <PhonedForm {...{ title, meters, all, onDone }} />;
        const why =
          all.length === 0 ? 'noMeters' : all.some(({ current }) => current) ? 'noGaps' : 'notAsked';
        return (
          <Notice title={title} text={t(`phoned.${why}`, { month: monthText(period) })} action={action} />
        );
      }}
    </QueryState>
  );
}
