import { createContext, type ReactNode, type RefObject, useContext, useEffect, useRef } from 'react';

type PressHandlerRef = RefObject<(() => void) | null>;

const PressHandlerContext = createContext<PressHandlerRef | null>(null);
const IsFooterContext = createContext(false);

/** A screen or sheet. As in an HTML form, Enter in its last field presses the primary button of its footer. */
export function DefaultButtonScope({ children }: { children: ReactNode }): ReactNode {
  const pressHandlerRef = useRef(null);
  return (
    <PressHandlerContext value={pressHandlerRef}>
      <IsFooterContext value={false}>{children}</IsFooterContext>
    </PressHandlerContext>
  );
}

export function DefaultButtonFooter({ children }: { children: ReactNode }): ReactNode {
  return <IsFooterContext value>{children}</IsFooterContext>;
}

/** Makes a button in a `DefaultButtonFooter` the default one while `isEnabled` is true. */
export function useDefaultButton(onPress: () => void, isEnabled: boolean): void {
  const pressHandlerRef = useContext(PressHandlerContext);
  const isInFooter = useContext(IsFooterContext);
  useEffect(() => {
    if (!pressHandlerRef || !isInFooter || !isEnabled) return undefined;
    pressHandlerRef.current = onPress;
    return () => {
      pressHandlerRef.current = null;
    };
  }, [pressHandlerRef, isInFooter, isEnabled, onPress]);
}

export function usePressDefaultButton(): () => void {
  const pressHandlerRef = useContext(PressHandlerContext);
  return () => pressHandlerRef?.current?.();
}
