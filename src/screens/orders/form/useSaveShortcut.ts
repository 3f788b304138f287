import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, Ctrl+Enter or Cmd+Enter calls `onSave` from any control outside a dialog. */
export function useSaveShortcut(onSave: () => unknown, isEnabled: boolean): void {
  const isListening = useIsFocused() && isEnabled && Platform.OS === 'web';
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey) || event.repeat) return;
    if (event.target instanceof Element && event.target.closest('[role="dialog"]')) return;
    // Otherwise the focused control would be pressed too.
    event.preventDefault();
    event.stopPropagation();
    onSave();
  });

  useEffect(() => {
    if (!isListening) return undefined;
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isListening]);
}
