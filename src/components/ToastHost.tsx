import { createContext, type ReactNode, useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { Toast, type ToastOptions, ToastProvider } from 'react-native-toast-notifications';

import { shadows } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const HEADER_HEIGHT = 64;

const SetHeaderTopContext = createContext<(headerTop: number) => void>(() => undefined);

let latestToastId: string | undefined;

/** Earlier toasts expire unseen. The library's `hideAll` is undone by a `show` that precedes the next render. */
export function replaceToast(message: string, options: ToastOptions): void {
  latestToastId = Toast.show(message, options);
}

export function hideToast(): void {
  if (latestToastId) Toast.hide(latestToastId);
}

function renderToast({ id, message, type }: { id: string; message: ReactNode; type?: string }) {
  if (id !== latestToastId) return <></>;
  return (
    <View
      role="status"
      style={shadows.control}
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

/** Draws the latest toast under the header of the screen in `ToastAnchor`. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [headerTop, setHeaderTop] = useState(0);
  return (
    <SetHeaderTopContext value={setHeaderTop}>
      {children}
      {/* The library's container would take the taps under a toast. */}
      <View testID="toast-layer" pointerEvents="none" className="absolute inset-0">
        <ToastProvider
          placement="top"
          offsetTop={headerTop + HEADER_HEIGHT}
          swipeEnabled={false}
          renderToast={renderToast}
        >
          {null}
        </ToastProvider>
      </View>
    </SetHeaderTopContext>
  );
}

/** Wraps the screens, and reports how far the safe area and the banners have moved their header down. */
export function ToastAnchor({ children }: { children: ReactNode }): ReactNode {
  const setHeaderTop = useContext(SetHeaderTopContext);
  const viewRef = useRef<View>(null);
  const handleLayout = () =>
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setHeaderTop(pageY));

  return (
    <View ref={viewRef} testID="toast-anchor" onLayout={handleLayout} className="flex-1">
      {children}
    </View>
  );
}
