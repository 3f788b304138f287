import type { ReactNode } from 'react';

import { ExportSheet } from './ExportSheet';
import { FailedJobsStrip } from './FailedJobsStrip';
import { ReceiptOfferStrip } from './ReceiptOfferStrip';

/** Mounted once above every screen, because any screen can start a print job or record a payment. */
export function PrintingHost(): ReactNode {
  return (
    <>
      <FailedJobsStrip />
      <ReceiptOfferStrip />
      <ExportSheet />
    </>
  );
}
