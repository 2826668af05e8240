import { isManager } from '@ras/rules/roles';
import { useMe } from '@/hooks/useMe';

export const useIsManager = () => isManager(useMe().data?.user.role);
