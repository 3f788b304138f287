import { useEffect, useRef } from 'react';
import { Modal } from 'react-native';

/** react-native-modal without its animations, and with the dismissal event that iOS would send. */
export function ModalMock({ isVisible, onBackButtonPress, onModalHide, onDismiss, children }) {
  const wasVisible = useRef(false);

  useEffect(() => {
    if (wasVisible.current && !isVisible) {
      onModalHide?.();
      onDismiss?.();
    }
    wasVisible.current = isVisible;
  });

  return isVisible ? <Modal onRequestClose={onBackButtonPress}>{children}</Modal> : null;
}
