import { useQuery } from '@tanstack/react-query';
import { meQuery } from '@/services/me';
import { useSession } from '@/stores/session';

export function useMe() {
  const signedIn = useSession((session) => session.status === 'signedIn');
  return useQuery({ ...meQuery, enabled: signedIn });
}
