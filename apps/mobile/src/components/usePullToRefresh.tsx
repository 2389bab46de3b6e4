import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/theme/useColors';

/** A refresh control that spins for the user's pull only, not for background refetches. */
export function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textMuted}
      colors={[colors.questionText]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
