import { isStaff } from '@ras/rules/roles';
import { useSession } from '@/stores/session';
import { useMe } from './useMe';

/** Which part of the app the user may enter: loading, signedOut, unknown, unlinked, resident or staff. */
export function useAccess() {
  const status = useSession((session) => session.status);
  const { data: me } = useMe();
  if (status !== 'signedIn') return status;
  if (!me) return 'unknown';
  if (isStaff(me.user.role)) return 'staff';
  return me.apartments.length > 0 ? 'resident' : 'unlinked';
}
