import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition } from '../../../containers/location/usePosition';
import { getCoordinates, type Coordinates } from '../../../domain/geography';
import { useBusiness } from '../../../store/session/sessionHooks';
import type { StartPoint } from './usePlanChoices';

/** The device's position, if `usesPosition` and it is known; otherwise the plant. */
export function useDefaultStartPoint(usesPosition: boolean): StartPoint | null {
  const { t } = useTranslation();
  const plant = getCoordinates(useBusiness());
  const { readPosition, failure } = usePosition();
  const [position, setPosition] = useState<Coordinates | null>(null);

  // The tab stays mounted for days, so the position is read each time that it is shown.
  const shouldReadPosition = usesPosition && failure !== 'denied';
  useFocusEffect(
    useCallback(() => {
      if (shouldReadPosition) void readPosition().then(setPosition);
    }, [shouldReadPosition, readPosition]),
  );

  if (usesPosition && position) return { ...position, label: t('startPoint.myPosition') };
  return plant && { ...plant, label: t('startPoint.plant') };
}
