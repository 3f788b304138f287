import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useContext,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';

import { ConfirmDialog, type ConfirmOptions } from '../ConfirmDialog';
import { useRegistration } from './ModalQueue';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  /** Null until the user has answered. */
  answer: boolean | null;
  resolve: (answer: boolean) => void;
}

interface OutletState {
  request: ConfirmRequest | null;
  setRequest: Dispatch<SetStateAction<ConfirmRequest | null>>;
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ConfirmContext = createContext<Confirm | null>(null);
const OutletContext = createContext<OutletState | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const outletState = useMemo(() => ({ request, setRequest, outletIds, setOutletIds }), [request, outletIds]);
  const lastResolve = useRef<ConfirmRequest['resolve'] | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        // A newer question declines one that is still open.
        lastResolve.current?.(false);
        lastResolve.current = resolve;
        setRequest({ options, answer: null, resolve });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <OutletContext value={outletState}>
        <ConfirmOutlet isActive />
        {children}
      </OutletContext>
    </ConfirmContext>
  );
}

/** The newest active outlet shows the dialog, so it is presented from the topmost open sheet. */
export function ConfirmOutlet({ isActive }: { isActive: boolean }): ReactNode {
  const state = useContext(OutletContext);
  if (!state) throw new Error('ConfirmOutlet must be rendered inside UiProvider');
  const { request, setRequest, outletIds, setOutletIds } = state;
  const id = useId();
  useRegistration(id, isActive, setOutletIds);

  if (!request || !isActive || outletIds.at(-1) !== id) return null;
  const { options, answer, resolve } = request;

  function handleHidden() {
    setRequest(null);
    resolve(answer === true);
  }

  return (
    <ConfirmDialog
      {...options}
      isVisible={answer === null}
      onConfirm={() => setRequest({ ...request, answer: answer ?? true })}
      onCancel={() => setRequest({ ...request, answer: answer ?? false })}
      onHidden={handleHidden}
    />
  );
}

/** Returns a function that asks a question, and resolves with the answer once the dialog has closed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside UiProvider');
  return confirm;
}
