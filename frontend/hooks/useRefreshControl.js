import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { colors } from '@/styles/theme';

/** Pull to refresh. It spins only for a pull, not for refreshes in the background. */
export function useRefreshControl(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = () => {
    setRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.panel}
    />
  );
}
