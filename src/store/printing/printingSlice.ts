import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AutomaticPrinting, OrderPrintRequest } from '../../domain/printRequests';
import type { PrinterDevice } from '../../platform/printer/printer';
import type { CodePageId } from '../../printing/codePages';
import { sessionEnded } from '../session/sessionSlice';

/** These belong to the device, so they stay when another user signs in. */
export interface PrinterSettings {
  pairedPrinter: PrinterDevice | null;
  codePageId: CodePageId;
  automaticPrinting: AutomaticPrinting;
  /** True from a page's first byte to its last, so it stays true after a disconnect or a crash. */
  isTransferIncomplete: boolean;
}

interface PrintingState {
  settings: PrinterSettings;
  /** The document that is offered as a PDF. */
  exportRequest: OrderPrintRequest | null;
  /** The orders just paid, whose receipts are offered for WhatsApp. */
  paidOrderIds: string[];
}

const initialState: PrintingState = {
  settings: {
    pairedPrinter: null,
    codePageId: 'ascii',
    automaticPrinting: {
      pickupLabels: true,
      upholsteryLabels: false,
      pickupReceipt: true,
      paymentReceipt: true,
    },
    isTransferIncomplete: false,
  },
  exportRequest: null,
  paidOrderIds: [],
};

export const printJobsQueued = createAction('printing/printJobsQueued');

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    printerSettingsChanged(state, { payload }: PayloadAction<Partial<PrinterSettings>>) {
      Object.assign(state.settings, payload);
    },
    exportRequestChanged(state, { payload }: PayloadAction<OrderPrintRequest | null>) {
      state.exportRequest = payload;
    },
    receiptOfferChanged(state, { payload }: PayloadAction<string[]>) {
      state.paidOrderIds = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, ({ settings }) => ({ ...initialState, settings }));
  },
});

export const { printerSettingsChanged, exportRequestChanged, receiptOfferChanged } = printingSlice.actions;
