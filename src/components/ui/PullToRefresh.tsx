import { type ReactNode, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { colors } from '@/constants/theme';

interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<void>;
}

/** A list's refreshControl. On Android the list passes itself in as children. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.action]}
      progressBackgroundColor={colors.control}
    />
  );
}
