import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, Text, TextField } from '../../components';
import { OrderItemSheet } from '../../containers/items/OrderItemSheet';
import { LabelScanner, type ScanFeedback } from '../../containers/LabelScanner';
import { PriceSmsOffer } from '../../containers/plant/PriceSmsOffer';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useSheetTarget } from '../../containers/useSheetTarget';
import { getDisplayCode } from '../../domain/labels';
import { MAX_RACK_LENGTH, type ScanAction } from '../../domain/plant/scanRules';
import type { ItemEntry, ItemKey } from '../../storage/labelQueries';
import { useCanWrite } from '../../store/session/sessionHooks';
import { describeRefusal, getCustomerName } from './scanFeedback';
import { type ScanMode, ScanModePicker } from './ScanModePicker';
import { ScannedItems } from './ScannedItems';
import { useOpenHandlers } from './useOpenHandlers';
import { useStatusScans } from './useStatusScans';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite('editItems');
  const [selectedMode, setSelectedMode] = useState<ScanMode>('open');
  const [rackText, setRackText] = useState('');
  const [scannedKeys, setScannedKeys] = useState<ItemKey[]>([]);
  const [measuredOrderId, setMeasuredOrderId] = useState<string | null>(null);
  const measureSheet = useSheetTarget<ItemEntry>();
  const openHandlers = useOpenHandlers();
  const { applyStatus, openDelivery, closeDelivery } = useStatusScans(addScannedItem);
  const mode = canWrite ? selectedMode : 'open';
  const measuredEntry = measureSheet.target;

  function handleModeChange(newMode: ScanMode): void {
    setSelectedMode(newMode);
    setScannedKeys([]);
    setMeasuredOrderId(null);
    closeDelivery();
  }

  function addScannedItem({ id, orderId }: ItemKey): void {
    setScannedKeys((keys) => [{ id, orderId }, ...keys.filter((key) => key.id !== id)]);
  }

  function startMeasuring(entry: ItemEntry): ScanFeedback | null {
    if (entry.item.pricing === 'perPiece') {
      return {
        outcome: 'warning',
        title: t('measuring.pricedPerPiece', { code: getDisplayCode(entry.item) }),
      };
    }
    measureSheet.open(entry);
    return null;
  }

  async function applyAction(action: ScanAction, entry: ItemEntry): Promise<ScanFeedback | null> {
    const refusal = describeRefusal(t, action, entry);
    if (refusal) return refusal;
    return action === 'measure' ? startMeasuring(entry) : applyStatus(action, entry, rackText);
  }

  return (
    <Screen title={t(`scanning.titles.${mode}`)} onBack={navigation.goBack}>
      <ReadOnlyNotice />
      {canWrite && <ScanModePicker value={mode} onChange={handleModeChange} />}
      {mode === 'ready' && (
        <TextField
          label={t('plant.rack')}
          hidesLabel
          leading={<Text variant="strong">{t('plant.rack')}</Text>}
          placeholder={t('plant.rackPlaceholder')}
          value={rackText}
          onChangeText={setRackText}
          maxLength={MAX_RACK_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
        />
      )}
      <LabelScanner
        {...(mode === 'open' ? openHandlers : { onScan: (entry) => applyAction(mode, entry) })}
        feedbackKey={mode}
        isPaused={measureSheet.isVisible}
        className="-mx-5"
      />
      {measuredOrderId && <PriceSmsOffer key={measuredOrderId} orderId={measuredOrderId} />}
      {openDelivery && (
        <Notice
          icon="person-outline"
          message={t('scanning.deliveringTo', { name: getCustomerName(t, openDelivery) })}
          action={{ label: t('scanning.nextCustomer'), onPress: closeDelivery }}
        />
      )}
      {scannedKeys.length > 0 ? (
        <ScannedItems itemKeys={scannedKeys} showsPrice={mode === 'measure'} />
      ) : (
        <Text variant="small" color="secondary" className="px-5 py-2 text-center">
          {t(`scanning.hints.${mode}`)}
        </Text>
      )}
      {measuredEntry && (
        <OrderItemSheet
          isMeasuring
          isVisible={measureSheet.isVisible}
          orderId={measuredEntry.order.id}
          itemId={measuredEntry.item.id}
          key={measuredEntry.item.id}
          onSaved={() => addScannedItem(measuredEntry.item)}
          onOrderMeasured={() => setMeasuredOrderId(measuredEntry.order.id)}
          onClose={measureSheet.close}
        />
      )}
    </Screen>
  );
}
