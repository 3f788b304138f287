import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  OptionSheet,
  Pill,
  SectionLabel,
  SettingsRow,
  SwitchRow,
  useConfirm,
  useToast,
} from '../../components';
import type { PrinterDevice } from '../../platform/printer/printer';
import { CODE_PAGE_IDS, type CodePageId } from '../../printing/codePages';
import { getTestLineNumber, TURKISH_LETTERS } from '../../printing/testPageDocument';
import { useAppDispatch } from '../../store/hooks';
import { savePrinterSettings } from '../../store/printing/printerSettings';
import { usePrinterSettings } from '../../store/printing/printingHooks';
import type { PrinterSettings } from '../../store/printing/printingSlice';
import { queuePrintJobs } from '../../store/printing/printingThunks';

const AUTOMATIC_PRINTING_NAMES = [
  'pickupLabels',
  'upholsteryLabels',
  'pickupReceipt',
  'paymentReceipt',
] as const;

export function PrinterSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pairedPrinter } = usePrinterSettings();

  if (pairedPrinter) return <PairedPrinter device={pairedPrinter} />;
  return (
    <Card padding="none">
      <EmptyState
        icon="print-outline"
        title={t('printing.noPrinter')}
        message={t('printer.noPrinterMessage')}
        action={{
          label: t('printing.pairPrinter'),
          icon: 'bluetooth',
          onPress: () => navigation.navigate('PairPrinter'),
        }}
      />
    </Card>
  );
}

function PairedPrinter({ device }: { device: PrinterDevice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { codePageId, automaticPrinting } = usePrinterSettings();
  const [isChoosingCodePage, setIsChoosingCodePage] = useState(false);
  const saveSettings = (changes: Partial<PrinterSettings>) =>
    dispatch(savePrinterSettings(changes)).catch(toast.showError);
  const getLineLabel = (id: CodePageId) => t('printer.testLine', { number: getTestLineNumber(id) });

  async function handleForget() {
    const isConfirmed = await confirm({
      title: t('printer.forgetTitle', { name: device.name }),
      message: t('printer.forgetMessage'),
      confirmLabel: t('printer.forget'),
      isDestructive: true,
    });
    if (isConfirmed) await saveSettings({ pairedPrinter: null });
  }

  return (
    <>
      <Card padding="rows" className="pb-4 pt-1">
        <ListRow
          title={device.name}
          leading={<IconTile icon="print-outline" tone="info" />}
          trailing={<Pill label={t('printer.paired')} tone="success" icon="bluetooth" />}
        />
        <Button
          label={t('printer.printTestPage')}
          variant="tint"
          size="small"
          onPress={() => dispatch(queuePrintJobs([{ kind: 'testPage' }])).catch(toast.showError)}
        />
      </Card>
      <ListCard>
        <SettingsRow
          icon="text-outline"
          label={t('printer.turkishLetters')}
          value={getLineLabel(codePageId)}
          onPress={() => setIsChoosingCodePage(true)}
        />
        <SettingsRow
          icon="close-circle-outline"
          tone="danger"
          label={t('printer.forget')}
          onPress={handleForget}
        />
      </ListCard>
      <SectionLabel label={t('printer.automatic.title')} className="mt-1" />
      <ListCard>
        {AUTOMATIC_PRINTING_NAMES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`printer.automatic.${name}`)}
            value={automaticPrinting[name]}
            onChange={(isOn) => saveSettings({ automaticPrinting: { ...automaticPrinting, [name]: isOn } })}
          />
        ))}
      </ListCard>
      <OptionSheet
        isVisible={isChoosingCodePage}
        title={t('printer.turkishLetters')}
        subtitle={t('printer.turkishLettersHint', { letters: TURKISH_LETTERS })}
        options={CODE_PAGE_IDS.map((id) => ({
          value: id,
          label: getLineLabel(id),
          description: id === 'ascii' ? t('printer.asciiLine') : undefined,
        }))}
        value={codePageId}
        onSelect={(id) => saveSettings({ codePageId: id })}
        onClose={() => setIsChoosingCodePage(false)}
      />
    </>
  );
}
