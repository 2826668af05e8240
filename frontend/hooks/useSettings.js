import { useQuery } from '@tanstack/react-query';
import { useKeptContacts } from '@/services/contacts';
import { settingsQuery } from '@/services/me';
import { useSession } from '@/stores/session';
import { useMe } from './useMe';

/** The building's settings, or undefined until they have loaded. */
export function useSettings() {
  const signedOut = useSession((session) => session.status === 'signedOut');
  const { data: me } = useMe();
  const { data: publicSettings } = useQuery({ ...settingsQuery, enabled: signedOut });
  const keptContacts = useKeptContacts();
  return me?.settings ?? publicSettings ?? (signedOut ? keptContacts : undefined);
}
