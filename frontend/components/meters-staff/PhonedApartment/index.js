import { meterInPeriod } from '@ras/rules/meter';
import { windowAt } from '@ras/rules/reading-window';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PhonedForm from '@/components/meters-staff/PhonedForm';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import { useApartmentMeters } from '@/hooks/meters-staff/useApartmentMeters';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/services/format';

export default function PhonedApartment({ apartment, onDone }) {
  const { t } = useTranslation('metersStaff');
  const query = useApartmentMeters(apartment.id);
  const now = useNow();
  const title = t('apartment', { number: apartment.number });
  const action = {
    label: t('phoned.openMeters'),
    onPress: () => router.push(`/staff/apartments/${apartment.id}`),
  };

  return (
    <QueryState query={query}>
      {({ items, windows }) => {
        const window = windowAt(now, windows);
        if (items.length === 0) return <Notice title={title} text={t('phoned.noMeters')} action={action} />;
        if (!window?.open) {
          const text = t('phoned.closed', { date: window && formatDate(window.opensOn) });
          return <Notice tone="warning" title={title} text={text} action={action} />;
        }
        const meters = items.map((meter) => meterInPeriod(meter, window.period));
        return <PhonedForm {...{ title, meters, onDone }} />;
      }}
    </QueryState>
  );
}
