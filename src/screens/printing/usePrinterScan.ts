import { useEffect, useState } from 'react';

import { getPrinterFailure, type PrinterDevice, type PrinterFailure } from '../../platform/printer/printer';
import { useDependencies } from '../../store/hooks';

interface ScanState {
  devices: PrinterDevice[];
  isScanning: boolean;
  failure: PrinterFailure | null;
}

interface PrinterScan extends ScanState {
  restartScan: () => void;
  stopScan: () => void;
}

const INITIAL_STATE: ScanState = { devices: [], isScanning: true, failure: null };

/** Scans while the calling screen is mounted. Devices keep the order in which they were found. */
export function usePrinterScan(): PrinterScan {
  const { printer } = useDependencies();
  const [state, setState] = useState(INITIAL_STATE);
  // Each scan has its own controller, so replacing it starts the next scan.
  const [controller, setController] = useState(() => new AbortController());

  useEffect(() => {
    const addDevice = (device: PrinterDevice) =>
      setState((current) =>
        current.devices.some(({ id }) => id === device.id)
          ? current
          : { ...current, devices: [...current.devices, device] },
      );
    const finishScan = (failure: PrinterFailure | null) =>
      setState((current) => ({ ...current, isScanning: false, failure }));

    printer.scan(addDevice, controller.signal).then(
      () => finishScan(null),
      (error) => finishScan(getPrinterFailure(error)),
    );
    return () => controller.abort();
  }, [printer, controller]);

  return {
    ...state,
    restartScan: () => {
      setState(INITIAL_STATE);
      setController(new AbortController());
    },
    stopScan: () => controller.abort(),
  };
}
