import type { PrinterDevice } from '../../platform/printer/printer';
import type { AppThunk } from '../storeTypes';
import { type PrinterSettings, printerSettingsChanged } from './printingSlice';

const STORAGE_KEY = 'printerSettings';

export function restorePrinterSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    const json = await dependencies.settingsStorage.getItem(STORAGE_KEY);
    if (json) dispatch(printerSettingsChanged(JSON.parse(json) as PrinterSettings));
  };
}

export function savePrinterSettings(changes: Partial<PrinterSettings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    dispatch(printerSettingsChanged(changes));
    await dependencies.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(getState().printing.settings));
  };
}

/** Connects first, so that a device that cannot print is never paired. Rejects with a PrinterError. */
export function pairPrinter(device: PrinterDevice): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    const connection = await dependencies.printer.connect(device.id);
    await connection.close();
    // Another printer's code page could print wrong letters on this one.
    await dispatch(savePrinterSettings({ pairedPrinter: device, codePageId: 'ascii' }));
  };
}
