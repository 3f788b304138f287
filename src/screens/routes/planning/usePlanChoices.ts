import { useEffect, useRef, useState } from 'react';

import { useDraftStorage } from '../../../containers/useDraftStorage';
import type { LocalDate } from '../../../domain/dates';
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

function buildDefaultChoices(date: LocalDate): PlanChoices {
  return {
    type: 'mixed',
    date,
    driverId: null,
    endsAtPlant: false,
    chosenStartPoint: null,
    ...CLEARED_SELECTION,
  };
}

/** The unsaved plan. It survives a restart of the app, and is dropped once its date has passed. */
export function usePlanChoices(): {
  choices: PlanChoices;
  updateChoices: (changes: Partial<PlanChoices>) => void;
} {
  const today = useToday();
  const { readDraft, saveDraft } = useDraftStorage<PlanChoices>('route');
  const [editedChoices, setEditedChoices] = useState<PlanChoices | null>(null);
  // An update can follow an await, during which the user made another one or the planner was unmounted.
  const latestChoices = useRef<PlanChoices | null>(null);
  const defaultChoices = buildDefaultChoices(today);

  useEffect(() => {
    void readDraft().then((draft) => {
      if (!draft || latestChoices.current) return;
      latestChoices.current = draft.values;
      setEditedChoices(draft.values);
    });
  }, [readDraft]);

  function getValidChoices(choices: PlanChoices | null): PlanChoices {
    return choices && choices.date >= today ? choices : defaultChoices;
  }

  function updateChoices(changes: Partial<PlanChoices>): void {
    const values = { ...getValidChoices(latestChoices.current), ...changes };
    latestChoices.current = values;
    setEditedChoices(values);
    saveDraft({ initialValues: defaultChoices, values });
  }

  return { choices: getValidChoices(editedChoices), updateChoices };
}
