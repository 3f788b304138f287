import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

interface ModalQueueProps {
  /** False dismisses the presented modal, and presents no other. */
  isEnabled?: boolean;
  /** Reports whether a modal of this queue is on the screen. */
  onBusyChange?: (isBusy: boolean) => void;
  children: ReactNode;
}

interface ModalQueueState {
  isEnabled: boolean;
  /** The modals that ask to be visible, oldest first. */
  requestedIds: string[];
  setRequestedIds: Dispatch<SetStateAction<string[]>>;
  /** The modal that is on the screen, including during its closing animation. */
  presentedId: string | null;
  setPresentedId: Dispatch<SetStateAction<string | null>>;
}

const ModalQueueContext = createContext<ModalQueueState | null>(null);

/**
 * An iOS view controller presents one modal at a time, and drops a second one silently. The app's
 * root and each modal's content therefore have a queue, in which the newest request is presented
 * once the previous modal has been dismissed.
 */
export function ModalQueue({ isEnabled = true, onBusyChange, children }: ModalQueueProps): ReactNode {
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const [presentedId, setPresentedId] = useState<string | null>(null);
  const state = useMemo(
    () => ({ isEnabled, requestedIds, setRequestedIds, presentedId, setPresentedId }),
    [isEnabled, requestedIds, presentedId],
  );

  useLayoutEffect(() => {
    onBusyChange?.(presentedId !== null);
  }, [presentedId, onBusyChange]);

  return <ModalQueueContext value={state}>{children}</ModalQueueContext>;
}

/** Keeps `id` at the end of a list for as long as `isActive` is true. */
export function useRegistration(
  id: string,
  isActive: boolean,
  setIds: Dispatch<SetStateAction<string[]>>,
): void {
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isActive, setIds]);
}

/** Returns whether the modal may be shown now, and the function to call once it has been dismissed. */
export function useModalQueue(isVisible: boolean): { isPresented: boolean; releaseQueue: () => void } {
  const queue = useContext(ModalQueueContext);
  if (!queue) throw new Error('useModalQueue must be called inside UiProvider');
  const { isEnabled, requestedIds, setRequestedIds, presentedId, setPresentedId } = queue;
  const id = useId();
  const isPresented = isEnabled && isVisible && requestedIds.at(-1) === id && (presentedId ?? id) === id;
  const releaseQueue = useCallback(
    () => setPresentedId((currentId) => (currentId === id ? null : currentId)),
    [id, setPresentedId],
  );

  useRegistration(id, isVisible, setRequestedIds);
  useLayoutEffect(() => {
    if (isPresented) setPresentedId(id);
  }, [id, isPresented, setPresentedId]);
  useLayoutEffect(() => releaseQueue, [releaseQueue]);

  return { isPresented, releaseQueue };
}
