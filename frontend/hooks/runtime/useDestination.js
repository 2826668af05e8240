import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { onTap } from '@/services/device/notifications';
import { takeInterruptedScreen } from '@/services/photos/interruption';
import { usePush } from '@/stores/push';
import { useSession } from '@/stores/session';

const setDestination = (destination) => usePush.setState({ destination });

/** Opens the screen of a tapped notification, or the form that the system closed for the camera. */
export function useDestination() {
  const navigation = useNavigationContainerRef();
  const destination = usePush((push) => push.destination);
  const userId = useSession((session) => session.userId);

  useEffect(() => onTap(setDestination), []);

  useEffect(() => {
    const url = userId && takeInterruptedScreen(userId);
    if (url && !usePush.getState().destination) setDestination({ url, userId });
  }, [userId]);

  useEffect(() => {
    if (!destination || !userId) return undefined;
    function openWhenReady() {
      if (!navigation.isReady() || !usePush.getState().destination) return;
      setDestination(null);
      if (destination.userId === userId) router.navigate(destination.url);
    }
    // The guard in the root layout moves to the signed-in screens first.
    const timer = setTimeout(openWhenReady);
    const stopListening = navigation.addListener('state', openWhenReady);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [destination, navigation, userId]);
}
