import { useAppSelector } from '../hooks';
import type { PrinterSettings } from './printingSlice';

export function usePrinterSettings(): PrinterSettings {
  return useAppSelector((state) => state.printing.settings);
}
