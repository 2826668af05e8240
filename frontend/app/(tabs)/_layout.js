import { Tabs } from 'expo-router';
import { memberScreenLayout } from '@/components/navigation/MemberScreen';
import TabBar from '@/components/navigation/TabBar';
import { useAccess } from '@/hooks/useAccess';
import { useApartment } from '@/hooks/useApartment';

export default function TabsLayout() {
  const { apartment } = useApartment();
  const access = useAccess();
  return (
    <Tabs
      backBehavior={apartment ? 'firstRoute' : 'none'}
      screenOptions={{ headerShown: false }}
      screenLayout={memberScreenLayout}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="news" />
      <Tabs.Protected guard={apartment !== null}>
        <Tabs.Screen name="meters" />
        <Tabs.Screen name="chat" />
      </Tabs.Protected>
      <Tabs.Protected guard={access === 'staff'}>
        <Tabs.Screen name="staff" />
      </Tabs.Protected>
    </Tabs>
  );
}
