import { devicesOf } from '@ras/rules/meter';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CalendarReminder from '@/components/meters/CalendarReminder';
import MeterCard from '@/components/meters/MeterCard';
import StrandedReadings from '@/components/meters/StrandedReadings';
import WindowCard from '@/components/meters/WindowCard';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useLinkedApartment } from '@/hooks/meters/useLinkedApartment';
import { useMeters } from '@/hooks/meters/useMeters';

function MeterList({ home }) {
  const { t } = useTranslation('meters');
  if (home.standings.length === 0) {
    const action = { label: t('empty.action'), onPress: () => router.navigate('/chat') };
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t('empty.title')}
        text={t('empty.text')}
        action={action}
      />
    );
  }
  return (
    <>
      <WindowCard home={home} />
      {devicesOf(home.meters).map((device) => (
        <MeterCard
          key={device[0].id}
          standings={home.standings.filter(({ meter }) => device.includes(meter))}
          home={home}
        />
      ))}
      <CalendarReminder home={home} />
    </>
  );
}

function ApartmentMeters({ apartment, apartments, select }) {
  const { t } = useTranslation('meters');
  const query = useMeters(apartment.id);
  const options = apartments.map(({ id, number }) => ({ value: id, label: t('apartment', { number }) }));
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      {options.length > 1 && (
        <Chips label={t('whichApartment')} options={options} value={apartment.id} onChange={select} />
      )}
      {query.data && <StrandedReadings apartmentId={apartment.id} meters={query.data.meters} />}
      <QueryState query={query}>{(home) => <MeterList home={home} />}</QueryState>
    </Screen>
  );
}

export default function Meters() {
  const choice = useLinkedApartment();
  return choice.apartment ? <ApartmentMeters {...choice} /> : <Redirect href="/staff" />;
}
