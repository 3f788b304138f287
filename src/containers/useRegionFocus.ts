import { type RefObject, useEffect, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';

interface RegionFocus {
  regionRef: RefObject<View | null>;
  focusRegion: () => void;
}

/**
 * In a browser, focuses a `FocusRegion` whenever it shows another record, so that Tab continues there.
 * Escape returns to the control that had the focus before.
 */
export function useRegionFocus(recordId: string | undefined): RegionFocus {
  const regionRef = useRef<View>(null);
  const openerRef = useRef<Element | null>(null);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    const region: unknown = regionRef.current;
    if (Platform.OS !== 'web' || !recordId || !(region instanceof HTMLElement)) return undefined;
    // A listener on the element, because React also bubbles the events of a dialog to its parent.
    const handleKeyDown = ({ key }: KeyboardEvent) => {
      if (key === 'Escape' && openerRef.current instanceof HTMLElement) openerRef.current.focus();
    };
    if (document.activeElement !== region) openerRef.current = document.activeElement;
    region.focus({ preventScroll: true });
    region.addEventListener('keydown', handleKeyDown);
    return () => region.removeEventListener('keydown', handleKeyDown);
  }, [recordId, requestCount]);

  return { regionRef, focusRegion: () => setRequestCount((count) => count + 1) };
}
