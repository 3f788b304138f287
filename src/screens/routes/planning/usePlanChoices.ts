import { useRef, useState } from 'react';

import { useStoredDraft } from '../../../containers/useStoredDraft';
import type { Coordinates } from '../../../domain/geography';
import type { PlanFilter } from '../../../domain/routes/planning';
import { useToday } from '../../../store/session/sessionHooks';

export interface StartPoint extends Coordinates {
  label: string;
}

export interface PlanChoices extends PlanFilter {
  endsAtPlant: boolean;
  /** Null for the default: the device's position or the plant. */
  chosenStartPoint: StartPoint | null;
  /** Set by hand or by the optimiser. Empty while the stops are sorted by distance. */
  orderIds: string[];
}

export const CLEARED_SELECTION = { neighbourhoodKeys: [], isIncludedByOrderId: {}, orderIds: [] };

/** The unsaved plan. It survives a restart of the app, and is dropped once its date has passed. */
export function usePlanChoices(): {
  choices: PlanChoices;
  updateChoices: (changes: Partial<PlanChoices>) => void;
} {
  const today = useToday();
  const { restoredDraft, saveDraft } = useStoredDraft<PlanChoices>('routeDraft', 'plan');
  const [editedChoices, setEditedChoices] = useState<PlanChoices | null>(null);
  // An update can follow an await, during which the user made another one.
  const latestChoices = useRef<PlanChoices | null>(null);

  function getValidChoices(candidate: PlanChoices | null | undefined): PlanChoices {
    if (candidate && candidate.date >= today) return candidate;
    return {
      type: 'mixed',
      date: today,
      driverId: null,
      endsAtPlant: false,
      chosenStartPoint: null,
      ...CLEARED_SELECTION,
    };
  }

  function updateChoices(changes: Partial<PlanChoices>): void {
    const newChoices = { ...getValidChoices(latestChoices.current ?? restoredDraft), ...changes };
    latestChoices.current = newChoices;
    setEditedChoices(newChoices);
    saveDraft(newChoices);
  }

  return { choices: getValidChoices(editedChoices ?? restoredDraft), updateChoices };
}
