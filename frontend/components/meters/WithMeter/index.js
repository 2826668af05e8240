import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useMeters } from '@/hooks/meters/useMeters';
import { useApartment } from '@/hooks/useApartment';

function NoSuchMeter() {
  const { t } = useTranslation('meters');
  const action = { label: t('toMeters'), onPress: () => router.dismissTo('/meters') };
  return <EmptyState icon="speedometer-outline" title={t('noSuchMeter')} action={action} />;
}

function Loaded({ apartmentId, children }) {
  const { t } = useTranslation('meters');
  const { id } = useLocalSearchParams();
  const query = useMeters(apartmentId);
  const standing = query.data?.standings.find(({ meter }) => meter.id === id);
  if (standing) return children(standing, query.data);
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>{() => <NoSuchMeter />}</QueryState>
    </Screen>
  );
}

/** Finds the route's meter in the selected apartment, and calls `children(standing, home)` for the screen. */
export default function WithMeter({ children }) {
  const { t } = useTranslation('meters');
  const { apartment } = useApartment();
  if (apartment) return <Loaded apartmentId={apartment.id}>{children}</Loaded>;
  return (
    <Screen title={t('title')}>
      <NoSuchMeter />
    </Screen>
  );
}
