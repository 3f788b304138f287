import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  PermissionDenied,
  Screen,
  SectionLabel,
  SkeletonList,
  useToast,
} from '../../components';
import { playHapticFeedback } from '../../platform/haptics';
import { getPrinterFailure, type PrinterDevice, type PrinterFailure } from '../../platform/printer/printer';
import { useAppDispatch } from '../../store/hooks';
import { pairPrinter } from '../../store/printing/printerSettings';
import { colors } from '../../theme';
import type { AppNavigation } from '../../types/navigation';
import { usePrinterScan } from './usePrinterScan';

function ScanFailure({ failure }: { failure: PrinterFailure }) {
  const { t } = useTranslation();
  if (failure === 'permissionDenied') {
    return (
      <PermissionDenied
        icon="bluetooth"
        title={t('printer.deniedTitle')}
        message={t('printer.deniedMessage')}
      />
    );
  }
  const isSwitchedOff = failure === 'bluetoothOff' || failure === 'locationOff';
  return (
    <EmptyState
      icon={failure === 'locationOff' ? 'location-outline' : 'bluetooth'}
      tone="warning"
      title={t(isSwitchedOff ? `printer.${failure}Title` : 'printer.scanFailedTitle')}
      message={t(`printJobs.failures.${failure}`)}
    />
  );
}

export function PairPrinterScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { devices, isScanning, failure, restartScan, stopScan } = usePrinterScan();
  const [pairingDeviceId, setPairingDeviceId] = useState<string | null>(null);
  const [pairingFailure, setPairingFailure] = useState<PrinterFailure | null>(null);

  async function handlePair(device: PrinterDevice) {
    if (pairingDeviceId) return;
    // Android often fails to connect during a scan.
    stopScan();
    setPairingFailure(null);
    setPairingDeviceId(device.id);
    try {
      await dispatch(pairPrinter(device));
      playHapticFeedback('success');
      toast.showSuccess(t('printer.pairedWith', { name: device.name }));
      // Pairing can also start from an order or the setup list, which have no test page button.
      if (navigation.isFocused()) navigation.popTo('Printing');
    } catch (error) {
      setPairingFailure(getPrinterFailure(error));
      setPairingDeviceId(null);
    }
  }

  function handleScanAgain() {
    setPairingFailure(null);
    restartScan();
  }

  return (
    <Screen
      title={t('printing.pairPrinter')}
      onBack={navigation.goBack}
      footer={
        <>
          {pairingFailure && <Notice tone="danger" message={t(`printJobs.failures.${pairingFailure}`)} />}
          <Button
            label={t('printer.scanAgain')}
            icon="refresh-outline"
            variant="secondary"
            isLoading={isScanning}
            isDisabled={pairingDeviceId !== null}
            onPress={handleScanAgain}
          />
        </>
      }
    >
      {failure && <ScanFailure failure={failure} />}
      {!failure && devices.length > 0 && (
        <>
          <SectionLabel label={t('printer.nearbyDevices')} />
          <ListCard>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                title={device.name}
                leading={<IconTile icon="bluetooth" tone="info" />}
                trailing={
                  device.id === pairingDeviceId && <ActivityIndicator aria-hidden color={colors.primary} />
                }
                hasChevron={device.id !== pairingDeviceId}
                accessibilityLabel={t('printer.pairDevice', { name: device.name })}
                onPress={() => handlePair(device)}
              />
            ))}
          </ListCard>
        </>
      )}
      {isScanning && devices.length === 0 && (
        <>
          <Notice icon="bluetooth" title={t('printer.scanning')} message={t('printer.scanHint')} />
          <SkeletonList rowCount={2} />
        </>
      )}
      {!isScanning && !failure && devices.length === 0 && (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('printer.nothingFoundTitle')}
          message={t('printer.nothingFoundMessage')}
        />
      )}
    </Screen>
  );
}
