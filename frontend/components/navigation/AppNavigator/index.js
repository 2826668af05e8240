import { Stack } from 'expo-router';
import { useLayoutEffect } from 'react';
import UpdateNeeded from '@/components/navigation/UpdateNeeded';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useMe } from '@/hooks/useMe';
import { hideSplash } from '@/services/device/appearance';
import { useConnection } from '@/stores/connection';
import ReturnToLink from './ReturnToLink';

function AccountLoading() {
  const me = useMe();
  return (
    <Screen centered>
      <QueryState query={me}>{() => null}</QueryState>
    </Screen>
  );
}

export default function AppNavigator() {
  useAppRuntime();
  const access = useAccess();
  const isOutdated = useConnection((connection) => connection.isOutdated);
  const ready = access !== 'loading';
  const admitted = access === 'resident' || access === 'staff';

  // Later than this, the first screen's first frame would be drawn under the splash.
  useLayoutEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (ready && isOutdated) return <UpdateNeeded />;
  return (
    <>
      {ready && access === 'unknown' && <AccountLoading />}
      {ready && access !== 'unknown' && (
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={admitted}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(resident)" />
          </Stack.Protected>
          <Stack.Protected guard={access === 'staff'}>
            <Stack.Screen name="(staff)" />
          </Stack.Protected>
          <Stack.Protected guard={access === 'unlinked'}>
            <Stack.Screen name="awaiting-link" />
          </Stack.Protected>
          <Stack.Protected guard={access === 'signedOut'}>
            <Stack.Screen name="(sign-in)" />
          </Stack.Protected>
        </Stack>
      )}
      <ReturnToLink
        turnedAway={access === 'signedOut' || access === 'unlinked'}
        admitted={ready && admitted}
      />
    </>
  );
}
