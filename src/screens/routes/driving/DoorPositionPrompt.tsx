import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useToast } from '../../../components';
import { PositionNotice } from '../../../containers/location/PositionNotice';
import { usePosition } from '../../../containers/location/usePosition';
import { getCoordinates } from '../../../domain/geography';
import type { Address } from '../../../domain/records';
import { buildLocationMutation } from '../../../domain/routes/routeMutations';
import { useRouteCommands } from '../useRouteCommands';

/** Offers to save the driver's position as the address's. Renders nothing when it has an exact one. */
export function DoorPositionPrompt({ address }: { address: Address }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { trySave } = useRouteCommands();
  const { readPosition, failure } = usePosition();
  if (getCoordinates(address) && !address.isApproximate) return null;

  async function savePosition(): Promise<void> {
    const position = await readPosition();
    if (position && (await trySave([buildLocationMutation(address, position)]))) {
      showSuccess(t(position.isApproximate ? 'driving.approximatePositionSaved' : 'driving.positionSaved'));
    }
  }

  return (
    <>
      <Notice
        icon="location-outline"
        message={t('driving.doorPrompt')}
        action={{ label: t('locations.useMyPosition'), onPress: savePosition }}
      />
      <PositionNotice failure={failure} />
    </>
  );
}
