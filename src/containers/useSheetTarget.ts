import { useState } from 'react';

interface SheetTarget<Target> {
  isVisible: boolean;
  /** Keeps its value after `close`, so that the sheet's content stays during the closing animation. */
  target: Target | null;
  open: (target: Target | null) => void;
  close: () => void;
}

/** The state of a sheet that edits `target`, or creates a record when it is null. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [state, setState] = useState({ isVisible: false, target: null as Target | null });
  return {
    ...state,
    open: (target) => setState({ isVisible: true, target }),
    close: () => setState(({ target }) => ({ isVisible: false, target })),
  };
}
