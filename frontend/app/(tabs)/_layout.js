import { Tabs } from 'expo-router';
import { Platform } from 'react-native';
import { memberScreenLayout } from '@/components/navigation/MemberScreen';
import TabBar from '@/components/navigation/TabBar';
import { useAccess } from '@/hooks/useAccess';
import { useApartment } from '@/hooks/useApartment';

// In a browser, 'firstRoute' opens Home by going back, which leaves the app if it was entered on another tab.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function TabsLayout() {
  const { apartment } = useApartment();
  const access = useAccess();
  return (
    <Tabs
      backBehavior={apartment ? BACK_BEHAVIOR : 'none'}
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
