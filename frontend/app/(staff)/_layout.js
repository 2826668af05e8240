import { isManager } from '@ras/rules/roles';
import { Redirect, Stack, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isManagersPath } from '@/components/home/StaffMenu/sections';
import { memberScreenLayout } from '@/components/navigation/MemberScreen';
import { useMe } from '@/hooks/useMe';
import { STAFF_NAMESPACES } from '@/locales/namespaces';

export default function StaffLayout() {
  // Waits for the staff's strings, which a browser fetches only now.
  useTranslation(STAFF_NAMESPACES);
  const role = useMe().data?.user.role;
  const path = usePathname();
  if (role && !isManager(role) && isManagersPath(path)) return <Redirect href="/staff" />;
  return <Stack screenOptions={{ headerShown: false }} screenLayout={memberScreenLayout} />;
}
