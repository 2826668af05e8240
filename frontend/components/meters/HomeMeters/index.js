import { router } from 'expo-router';
import WindowCard from '@/components/meters/WindowCard';
import { useMeters } from '@/hooks/meters/useMeters';

export default function HomeMeters({ apartment }) {
  const home = useMeters(apartment.id).data;
  if (!home?.standings.length) return null;
  return <WindowCard home={home} onPress={() => router.navigate('/meters')} />;
}
