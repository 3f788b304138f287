import { type RefObject, useLayoutEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

import { useIsWide } from '../useIsWide';

interface DialogFocus {
  contentRef: RefObject<View | null>;
  focusFirstField: () => void;
  restoreFocus: () => void;
}

/**
 * Keyboard focus in a desktop browser. react-native-web keeps it within a modal, but starts at the close
 * button, and loses the opener when a field has `autoFocus`.
 */
export function useDialogFocus(isVisible: boolean): DialogFocus {
  const isEnabled = useIsWide() && Platform.OS === 'web';
  const contentRef = useRef<View>(null);
  const openerRef = useRef<Element | null>(null);

  useLayoutEffect(() => {
    if (isEnabled && isVisible) openerRef.current = document.activeElement;
  }, [isEnabled, isVisible]);

  function focusFirstField() {
    const content: unknown = contentRef.current;
    if (!isEnabled || !(content instanceof HTMLElement)) return;
    const hasFocusMoved = document.activeElement !== content.querySelector('button');
    if (!hasFocusMoved) content.querySelector('input')?.focus({ preventScroll: true });
  }

  function restoreFocus() {
    if (isEnabled && openerRef.current instanceof HTMLElement) openerRef.current.focus();
  }

  return { contentRef, focusFirstField, restoreFocus };
}
