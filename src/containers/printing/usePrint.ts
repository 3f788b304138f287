import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { OrderPrintRequest } from '../../domain/printRequests';
import { useAppDispatch } from '../../store/hooks';
import { usePrinterSettings } from '../../store/printing/printingHooks';
import { exportRequestChanged } from '../../store/printing/printingSlice';
import { queuePrintJobs } from '../../store/printing/printingThunks';

/** The returned function prints on the paired printer. With none, it offers the document as a PDF. */
export function usePrint(): (request: OrderPrintRequest) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { pairedPrinter } = usePrinterSettings();

  return (request) => {
    if (!pairedPrinter) {
      dispatch(exportRequestChanged(request));
      return;
    }
    dispatch(queuePrintJobs([request])).then(() => toast.showInfo(t('printJobs.printing')), toast.showError);
  };
}
