import { router } from 'expo-router';
import WindowCard from '@/components/meters/WindowCard';
import OtherApartment from '@/components/meters/WindowCard/OtherApartment';
import { useMeters } from '@/hooks/meters/useMeters';
import { useApartment } from '@/hooks/useApartment';

export default function HomeMeters({ apartment }) {
  const { apartments } = useApartment();
  const home = useMeters(apartment.id).data;
  if (home?.standings.length > 0)
    return <WindowCard home={home} onPress={() => router.navigate('/meters')} />;
  // A parking space or a storeroom has no meters, but its owner's flat has.
  return apartments
    .filter(({ id }) => id !== apartment.id)
    .map((other) => <OtherApartment key={other.id} apartment={other} />);
}
