import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Notice, SwitchRow } from '../../../components';
import { getDisplayCode } from '../../../domain/labels';
import { listIncompleteDeliveries } from '../../../domain/routes/loadCheck';
import type { Stop } from '../../../domain/routes/stops';
import { getStopName } from '../stops/routeText';

interface LeaveBehindSheetProps {
  isVisible: boolean;
  stops: Stop[];
  onStart: (leftBehindOrderIds: string[]) => unknown;
  onClose: () => void;
}

/** Warns of missing items before the start, and lets the driver leave their orders at the plant. */
export function LeaveBehindSheet({ isVisible, stops, onStart, onClose }: LeaveBehindSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isLeftByOrderId, setIsLeftByOrderId] = useState<Record<string, boolean>>({});
  const deliveries = listIncompleteDeliveries(stops);
  const missingCount = deliveries.flatMap(({ missingItems }) => missingItems).length;
  const leftBehindOrderIds = deliveries
    .map(({ stop }) => stop.orderId)
    .filter((orderId) => isLeftByOrderId[orderId]);

  return (
    <BottomSheet
      isVisible={isVisible}
      // A tick that was still being saved can complete the load while the sheet is open.
      title={
        missingCount > 0 ? t('loadCheck.missingTitle', { count: missingCount }) : t('loadCheck.complete')
      }
      onClose={onClose}
      footer={
        <Button
          variant="dark"
          label={
            leftBehindOrderIds.length > 0
              ? t('loadCheck.startWithout', { count: leftBehindOrderIds.length })
              : t(missingCount > 0 ? 'loadCheck.startAnyway' : 'routes.start')
          }
          onPress={() => onStart(leftBehindOrderIds)}
        />
      }
    >
      {missingCount > 0 && <Notice tone="warning" message={t('loadCheck.missingMessage')} />}
      <View>
        {deliveries.map(({ stop, missingItems }) => (
          <SwitchRow
            key={stop.orderId}
            label={t('loadCheck.leaveBehind', { name: getStopName(t, stop) })}
            description={t('loadCheck.missingCodes', { codes: missingItems.map(getDisplayCode).join(', ') })}
            value={!!isLeftByOrderId[stop.orderId]}
            onChange={(isLeft) => setIsLeftByOrderId({ ...isLeftByOrderId, [stop.orderId]: isLeft })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
