import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Button, ErrorNotice, Notice, Skeleton } from '../../components';
import { exportPages } from '../../platform/printer/pageExport';
import { renderHtml } from '../../printing/html';
import { useAppDispatch, useAppSelector, useDependencies } from '../../store/hooks';
import { useGetOrderDocumentQuery } from '../../store/printing/printingEndpoints';
import { usePrinterSettings } from '../../store/printing/printingHooks';
import { exportRequestChanged } from '../../store/printing/printingSlice';
import { useBusiness } from '../../store/session/sessionHooks';
import { describePrintRequest } from './describePrintRequest';
import { DocumentPreview } from './DocumentPreview';

/** Offers a document as a PDF, or to the browser's print dialog. */
export function ExportSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const business = useBusiness();
  const { printer } = useDependencies();
  const { pairedPrinter } = usePrinterSettings();
  const request = useAppSelector((state) => state.printing.exportRequest);
  const { currentData, error } = useGetOrderDocumentQuery(request ? { business, request } : skipToken);
  const [exportError, setExportError] = useState<unknown>(null);
  const title = request ? describePrintRequest(t, request, currentData?.entry.order.number) : '';

  function handleClose() {
    setExportError(null);
    dispatch(exportRequestChanged(null));
  }

  function handlePair() {
    handleClose();
    navigation.navigate('PairPrinter');
  }

  async function handleExport() {
    if (!currentData) return;
    const fileName = `${title.replace('#', '')}.pdf`;
    await exportPages(renderHtml(currentData.document, title), fileName).then(handleClose, setExportError);
  }

  return (
    <BottomSheet
      isVisible={request !== null}
      title={title}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={exportError ?? error} />
          <Button
            label={t(Platform.OS === 'web' ? 'printing.printInBrowser' : 'printing.sharePdf')}
            icon={Platform.OS === 'web' ? 'print-outline' : 'share-outline'}
            isDisabled={!currentData}
            onPress={handleExport}
          />
        </>
      }
    >
      {printer.isSupported && !pairedPrinter && (
        <Notice
          icon="print-outline"
          message={t('printing.noPrinter')}
          action={{ label: t('printing.pairPrinter'), onPress: handlePair }}
        />
      )}
      {currentData ? (
        <DocumentPreview document={currentData.document} />
      ) : (
        <Skeleton height={320} radius={16} />
      )}
    </BottomSheet>
  );
}
