import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState, StatusBarArea } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { useSession } from '../../store/session/sessionHooks';
import { restoreSession } from '../../store/session/sessionThunks';

export function StartupFailureScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { error } = useSession();
  return (
    <View role="main" className="flex-1 bg-card">
      <StatusBarArea />
      <ErrorState error={error} onRetry={() => dispatch(restoreSession())} />
    </View>
  );
}
