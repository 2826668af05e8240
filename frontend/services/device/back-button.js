import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's Back do what a screen's own back arrow does. Without `onBack` it just leaves the screen. */
export function useBackButton(onBack) {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // A screen stays mounted under those opened from it.
      if (!navigation.isFocused()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);
}
