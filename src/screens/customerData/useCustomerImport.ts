import { useState } from 'react';

import type { ImportField, ImportPreview, ImportResult } from '../../api/customerData/customerData.api';
import { AppError } from '../../domain/errors';
import { createId } from '../../platform/random';
import { type PickedFile, pickSpreadsheet } from '../../platform/spreadsheetPicker';
import {
  useImportCustomersMutation,
  usePreviewImportMutation,
} from '../../store/customerData/customerDataEndpoints';

const MAX_FILE_BYTES = 20 * 1024 ** 2;

interface Draft {
  id: string;
  file: PickedFile;
  preview: ImportPreview;
}

export interface PreviewChoice {
  sheetIndex?: number;
  fields?: ImportField[];
}

interface CustomerImport {
  /** Null until a file has been read. */
  draft: Draft | null;
  result: ImportResult | undefined;
  error: unknown;
  isReading: boolean;
  isImporting: boolean;
  chooseFile(): Promise<void>;
  changePreview(choice: PreviewChoice): Promise<void>;
  startImport(): Promise<void>;
}

export function useCustomerImport(): CustomerImport {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [previewImport, { isLoading: isReading }] = usePreviewImportMutation();
  const [importCustomers, { data: result, isLoading: isImporting, reset }] = useImportCustomersMutation();

  async function loadPreview(file: PickedFile, choice: PreviewChoice) {
    const id = createId();
    setError(null);
    setDraft({ id, file, preview: await previewImport({ id, formPart: file.formPart, ...choice }).unwrap() });
  }

  async function chooseFile() {
    const file = await pickSpreadsheet();
    if (!file) return;
    reset();
    setDraft(null);
    if (file.sizeBytes > MAX_FILE_BYTES)
      throw new AppError('import_too_large', `sizeBytes=${file.sizeBytes}`);
    await loadPreview(file, {});
  }

  async function startImport() {
    if (!draft) return;
    const { id, file, preview } = draft;
    const fields = preview.columns.map(({ field }) => field);
    setError(null);
    await importCustomers({ id, formPart: file.formPart, fields, sheetIndex: preview.sheetIndex }).unwrap();
  }

  return {
    draft,
    result,
    error,
    isReading,
    isImporting,
    chooseFile: () => chooseFile().catch(setError),
    changePreview: async (choice) => {
      if (draft) await loadPreview(draft.file, choice).catch(setError);
    },
    startImport: () => startImport().catch(setError),
  };
}
