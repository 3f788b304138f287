import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { SkeletonList } from './Skeleton';

interface PendingScreenProps extends Pick<ScreenHeaderProps, 'title' | 'onBack'> {
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for the screen of a record that is loading, or that failed to load. */
export function PendingScreen({ error, onRetry, ...headerProps }: PendingScreenProps): ReactNode {
  return (
    <Screen {...headerProps}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <SkeletonList />}
    </Screen>
  );
}
