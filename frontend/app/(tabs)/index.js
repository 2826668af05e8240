import { useQueryClient } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useDeferredValue } from 'react';
import ApartmentHeader from '@/components/home/ApartmentHeader';
import ServiceTiles from '@/components/home/ServiceTiles';
import HomeMeters from '@/components/meters/HomeMeters';
import HomeMoney from '@/components/money/HomeMoney';
import HomeNews from '@/components/news/HomeNews';
import HomeOutages from '@/components/news/HomeOutages';
import HomeRequests from '@/components/requests/HomeRequests';
import EmergencyCall from '@/components/ui/EmergencyCall';
import InstallHint from '@/components/ui/InstallHint';
import Screen from '@/components/ui/Screen';
import { useApartment } from '@/hooks/useApartment';

export default function Home() {
  const { apartment } = useApartment();
  const queryClient = useQueryClient();
  // What stands below a phone's first screenful is drawn just after it.
  const isTopDrawn = useDeferredValue(true, false);
  if (!apartment) return <Redirect href="/staff" />;
  return (
    <Screen header={<ApartmentHeader />} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <EmergencyCall />
      <HomeOutages />
      <HomeMoney apartment={apartment} />
      <ServiceTiles screens={['requests', 'bills']} />
      <HomeMeters apartment={apartment} />
      {isTopDrawn && (
        <>
          <HomeNews />
          <HomeRequests apartment={apartment} />
          <ServiceTiles screens={['expenses', 'extras', 'rate']} />
          <InstallHint />
        </>
      )}
    </Screen>
  );
}
