import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme';
import { ModalQueue, useModalQueue } from './ModalQueue';
import { useDialogFocus } from './useDialogFocus';

const OPEN_DURATION_MS = 220;
const CLOSE_DURATION_MS = 160;
// Forwarded to React Native's Modal, although the library's types lack the second one.
const EDGE_TO_EDGE_PROPS = { statusBarTranslucent: true, navigationBarTranslucent: true };

interface OverlayProps {
  isVisible: boolean;
  label: string;
  placement: 'bottom' | 'center';
  /** Called for a tap on the backdrop, Android's back button and the Escape key. */
  onClose: () => void;
  /** Called after the modal has left the screen, when system UI can safely be presented. */
  onHidden?: () => void;
  children: ReactNode;
}

/** The app's only use of react-native-modal. */
export function Overlay({
  isVisible,
  label,
  placement,
  onClose,
  onHidden,
  children,
}: OverlayProps): ReactNode {
  const { isPresented, releaseQueue } = useModalQueue(isVisible);
  // Dismissing an iOS view controller that presents another one dismisses only the other, and the
  // first then blocks every touch. So this modal stays until the one on top of it has left.
  const [hasNestedModal, setHasNestedModal] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);
  const { contentRef, focusFirstField, restoreFocus } = useDialogFocus(isVisible);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isCentered = placement === 'center';

  function handleShow() {
    setHasOpened(true);
    focusFirstField();
  }

  // The second tap of a double tap on the opener lands on the backdrop.
  function handleBackdropPress() {
    if (hasOpened) onClose();
  }

  function handleDismiss() {
    setHasOpened(false);
    releaseQueue();
    if (isVisible) return;
    restoreFocus();
    onHidden?.();
  }

  // On iOS, onModalHide fires before the view controller has been dismissed.
  const dismissProps = Platform.OS === 'ios' ? { onDismiss: handleDismiss } : { onModalHide: handleDismiss };

  return (
    <Modal
      isVisible={isPresented || hasNestedModal}
      aria-label={label}
      // A browser's covered modal loses its dialog role, and would be read as part of the page.
      aria-hidden={Platform.OS === 'web' && hasNestedModal}
      // The library's own backdrop takes the keyboard focus in a browser.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropPress}
          className="flex-1 bg-inverse"
        />
      }
      onModalShow={handleShow}
      onBackButtonPress={onClose}
      animationIn={isCentered ? 'fadeIn' : 'slideInUp'}
      animationOut={isCentered ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropTransitionInTiming={OPEN_DURATION_MS}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      backdropOpacity={0.5}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver={Platform.OS !== 'web'}
      {...EDGE_TO_EDGE_PROPS}
      style={{ margin: 0 }}
      {...dismissProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isCentered ? 0 : -insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          ref={contentRef}
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          style={{ paddingTop: insets.top + layout.gutter }}
          className={`flex-1 items-center ${isCentered ? 'justify-center px-5 pb-5' : 'justify-end'}`}
        >
          <ModalQueue isEnabled={isPresented} onBusyChange={setHasNestedModal}>
            {children}
          </ModalQueue>
        </View>
      </KeyboardAvoidingView>
      {/* A browser drops a click whose target moves between the press and the release. */}
      {Platform.OS === 'web' && !hasOpened && <View className="absolute inset-0" />}
    </Modal>
  );
}
