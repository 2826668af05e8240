import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'phone' };

export default function SignInLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="phone" />
    </Stack>
  );
}
