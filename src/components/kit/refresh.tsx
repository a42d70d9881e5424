import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import type { Reading } from './Loaded';

/** A browser has no pull, so the screen's header shows a button there. */
export const canPull = Platform.OS !== 'web';

export function usePullToRefresh(query?: Reading) {
  const [refreshing, setRefreshing] = useState(false);
  if (!query || !canPull) return undefined;

  const refresh = () => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
