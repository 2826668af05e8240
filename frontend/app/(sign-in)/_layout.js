import { Stack } from 'expo-router';

// No `anchor`: with one, the router loads the collation tables at every start, to compare two route names.
export default function SignInLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="phone" />
    </Stack>
  );
}
