import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition } from '../../../containers/location/usePosition';
import { getCoordinates, type Coordinates } from '../../../domain/geography';
import { useBusiness } from '../../../store/session/sessionHooks';

export interface StartPoint extends Coordinates {
  label: string;
}

/** The chosen point; otherwise the device's position, if `usesPosition` and it is known; otherwise the plant. */
export function useStartPoint(usesPosition: boolean): {
  startPoint: StartPoint | null;
  setStartPoint: (point: StartPoint) => void;
} {
  const { t } = useTranslation();
  const plant = getCoordinates(useBusiness());
  const { readPosition, failure } = usePosition();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [chosenPoint, setStartPoint] = useState<StartPoint | null>(null);

  // The tab stays mounted for days, so the position is read each time that it is shown.
  const shouldReadPosition = usesPosition && failure !== 'denied';
  useFocusEffect(
    useCallback(() => {
      if (shouldReadPosition) void readPosition().then(setPosition);
    }, [shouldReadPosition, readPosition]),
  );

  const positionPoint = usesPosition && position ? { ...position, label: t('startPoint.myPosition') } : null;
  return {
    startPoint: chosenPoint ?? positionPoint ?? (plant && { ...plant, label: t('startPoint.plant') }),
    setStartPoint,
  };
}
