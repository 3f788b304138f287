import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  BottomSheet,
  buildAmountRule,
  buildTextRule,
  Button,
  ErrorNotice,
  FormMoneyField,
  FormSegmentedControl,
  FormTextField,
  useConfirm,
} from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { useSheetForm } from '../../containers/useSheetForm';
import type { OrderModule, PriceItem, Pricing } from '../../domain/records';
import { useFormat } from '../../i18n';
import { playHapticFeedback } from '../../platform/haptics';
import {
  useCreatePriceItemMutation,
  useUpdatePriceItemMutation,
} from '../../store/business/businessEndpoints';

const MAX_UNIT_PRICE = '99999.99';
const PRICINGS: Pricing[] = ['perM2', 'perPiece'];

/** A new entry has its ID before the first save, so that a retry cannot create a second one. */
export interface PriceItemTarget {
  id: string;
  module: OrderModule;
  priceItem: PriceItem | null;
}

interface PriceItemSheetProps {
  target: PriceItemTarget;
  isVisible: boolean;
  onClose: () => void;
  onHidden: () => void;
}

function buildSchema(t: TFunction) {
  return object({
    kind: buildTextRule(t),
    pricing: string().oneOf(PRICINGS).required(),
    unitPrice: buildAmountRule(t, { allowsZero: true, maxAmount: MAX_UNIT_PRICE }),
  });
}

export function PriceItemSheet({
  target: { id, module, priceItem },
  isVisible,
  onClose,
  onHidden,
}: PriceItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const confirm = useConfirm();
  const [createPriceItem] = useCreatePriceItemMutation();
  const [updatePriceItem] = useUpdatePriceItemMutation();
  const [retirePriceItem, retirement] = useUpdatePriceItemMutation();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    schema: buildSchema(t),
    initialValues: {
      kind: priceItem?.kind ?? '',
      pricing: priceItem?.pricing ?? (module === 'carpet' ? 'perM2' : 'perPiece'),
      unitPrice: priceItem ? formatAmountInput(priceItem.unitPrice) : '',
    },
    async onSubmit(values) {
      await (
        priceItem ? updatePriceItem({ id, ...values }) : createPriceItem({ id, module, ...values })
      ).unwrap();
      playHapticFeedback('success');
    },
    onClose,
  });

  async function handleRetire(kind: string) {
    const isConfirmed = await confirm({
      title: t('priceList.retireTitle', { kind }),
      message: t('priceList.retireMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await retirePriceItem({ id, active: false });
    if (!error) onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(priceItem ? 'priceList.editTitle' : 'priceList.addTitle')}
      onClose={handleClose}
      onHidden={onHidden}
      footer={
        <>
          <ConnectionNotice />
          <ErrorNotice error={saveError ?? retirement.error} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="kind"
        nextName="unitPrice"
        label={t('priceList.kind')}
        placeholder={t(`priceList.kindExamples.${module}`)}
      />
      <FormSegmentedControl
        form={form}
        name="pricing"
        label={t('priceList.pricing')}
        options={PRICINGS.map((value) => ({ value, label: t(`pricing.${value}`) }))}
      />
      <FormMoneyField form={form} name="unitPrice" label={t('priceList.unitPrice')} />
      {priceItem && (
        <Button
          label={t('priceList.retire')}
          icon="archive-outline"
          variant="dangerText"
          size="small"
          onPress={() => handleRetire(priceItem.kind)}
        />
      )}
    </BottomSheet>
  );
}
