import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmProvider } from './modal/ConfirmProvider';
import { ModalQueue } from './modal/ModalQueue';
import { ToastHost } from './ToastHost';

/** What the shared components need above them, apart from `SafeAreaProvider`. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardProvider>
      <ToastHost>
        <ModalQueue>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ModalQueue>
      </ToastHost>
    </KeyboardProvider>
  );
}
