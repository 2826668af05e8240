import { changePreferences } from '@/services/preferences';
import { usePreferences } from '@/stores/preferences';
import { useMe } from './useMe';

const NONE = [];
const select = (apartmentId) => changePreferences({ apartmentId });

export function useApartment() {
  const apartments = useMe().data?.apartments ?? NONE;
  const selectedId = usePreferences((preferences) => preferences.apartmentId);
  const apartment = apartments.find(({ id }) => id === selectedId) ?? apartments[0] ?? null;
  return { apartment, apartments, select };
}
