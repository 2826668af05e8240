import { Stack } from 'expo-router';
import { memberScreenLayout } from '@/components/navigation/MemberScreen';

export default function ResidentLayout() {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={memberScreenLayout} />;
}
