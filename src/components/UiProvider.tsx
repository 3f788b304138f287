import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastProvider } from 'react-native-toast-notifications';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '../theme';
import { Icon } from './Icon';
import { ConfirmProvider } from './modal/ConfirmProvider';
import { ModalQueue } from './modal/ModalQueue';
import { Text } from './Text';

const HEADER_CLEARANCE = 64;

function renderToast({ message, type }: { message: ReactNode; type?: string }) {
  return (
    <View
      role="status"
      pointerEvents="none"
      style={shadows.overlay}
      className={`mx-5 my-1 max-w-[90%] flex-row items-center gap-2 rounded-field px-4 py-3 ${type === 'danger' ? 'bg-danger' : 'bg-inverse'}`}
    >
      {type === 'success' && <Icon name="checkmark-circle" color="successTint" />}
      {type === 'danger' && <Icon name="alert-circle" color="white" />}
      <Text variant="label" color="white" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** What the shared components need above them, apart from `SafeAreaProvider`. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // The toast container pads the safe area itself, but only on iOS.
  const offsetTop = HEADER_CLEARANCE + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <KeyboardProvider>
      <ToastProvider placement="top" offsetTop={offsetTop} swipeEnabled={false} renderToast={renderToast}>
        <ModalQueue>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ModalQueue>
      </ToastProvider>
    </KeyboardProvider>
  );
}
