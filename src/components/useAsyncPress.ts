import { useRef, useState } from 'react';

/** Wraps a press handler so that, while its promise is pending, further presses are ignored. */
export function useAsyncPress(onPress: () => unknown): { isPending: boolean; handlePress: () => void } {
  const [isPending, setIsPending] = useState(false);
  // State is stale for a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
