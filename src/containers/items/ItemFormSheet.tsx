import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormMoneyField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  Text,
} from '../../components';
import { ItemThumbnail } from '../../components/ItemThumbnail';
import { createItemDraft, type ItemDraft } from '../../domain/itemDrafts';
import { MAX_PIECE_COUNT, MIN_PIECE_COUNT } from '../../domain/limits';
import { calculateAreaM2, calculateLineTotal, needsMeasuring } from '../../domain/pricing';
import type { OrderModule, PriceItem } from '../../domain/records';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { usePermission } from '../../store/session/sessionHooks';
import { useSheetForm } from '../useSheetForm';
import {
  buildItemSchema,
  getItemFormValues,
  type ItemFormValues,
  readItemDraft,
  readPricedItem,
} from './itemForm';
import { ItemKindFields } from './ItemKindFields';

interface ItemFormSheetProps {
  isVisible: boolean;
  module: OrderModule;
  /** Null adds an item. */
  item: ItemDraft | null;
  /** The entry that a new item starts as. Without it, a new item is not from the price list. */
  initialPriceItem?: PriceItem;
  subtitle?: string;
  /** Offers "Not collected", which applies to an item that is already on an order. */
  isSaved: boolean;
  /** Focuses the width and requires a size. */
  isMeasuring?: boolean;
  /** Shown under the note. It saves its own changes. */
  statusField?: ReactNode;
  /** `originalItem` is `item` as it was when the sheet opened. */
  onSave: (item: ItemDraft, originalItem: ItemDraft | null) => unknown;
  /** Omit it for a user who may not remove the item. */
  onRemove?: () => unknown;
  onClose: () => void;
}

function ItemPreview({ values, module }: { values: ItemFormValues; module: OrderModule }) {
  const { t } = useTranslation();
  const { formatArea, formatMoney, formatUnitPrice } = useFormat();
  const item = { ...readPricedItem(values), kind: values.kind };
  const isMeasured = !needsMeasuring(item);
  const quantity =
    item.pricing === 'perM2'
      ? formatArea(calculateAreaM2(item))
      : t('orderItems.pieceCount', { count: values.pieces });

  return (
    <View className="flex-row items-center gap-3">
      <ItemThumbnail item={item} module={module} />
      <View className="flex-1">
        <Text variant="strong">{isMeasured ? quantity : t('orderItems.measureLater')}</Text>
        <Text variant="small" color="muted">
          {formatUnitPrice(item.unitPrice, item.pricing)}
        </Text>
      </View>
      {isMeasured && <Text variant="title">{formatMoney(calculateLineTotal(item))}</Text>}
    </View>
  );
}

/** Edits one item without saving it. `OrderItemSheet` saves an item of an existing order. */
export function ItemFormSheet({
  isVisible,
  module,
  item,
  initialPriceItem,
  subtitle,
  isSaved,
  isMeasuring = false,
  statusField,
  onSave,
  onRemove,
  onClose,
}: ItemFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const canSetPrice = usePermission('setPrice');
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    initialValues: getItemFormValues(
      item ?? (initialPriceItem ? createItemDraft('', initialPriceItem) : null),
      formatAmountInput,
    ),
    schema: buildItemSchema(t, { requiresSize: isMeasuring }),
    onSubmit: (values, initialValues) =>
      onSave(
        readItemDraft(values, item?.id ?? createId(), item?.status),
        item && readItemDraft(initialValues, item.id, item.status),
      ),
    onClose,
  });
  const values = useWatch({ control: form.control }) as ItemFormValues;
  const sideProps = {
    form,
    inputMode: 'decimal',
    suffix: 'cm',
    selectTextOnFocus: true,
    className: 'flex-1',
  } as const;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={item?.kind ?? t('orderItems.add')}
      subtitle={subtitle}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <ItemPreview values={values} module={module} />
          <Button
            label={isMeasuring ? t('measuring.saveAndNext') : t(item ? 'common.save' : 'common.add')}
            isLoading={isSaving}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {!item && <ItemKindFields form={form} module={module} />}
      {values.pricing === 'perM2' ? (
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <FormTextField
              {...sideProps}
              name="width"
              nextName="length"
              autoFocus={isMeasuring}
              label={t('orderItems.width')}
            />
            <FormTextField
              {...sideProps}
              name="length"
              label={t('orderItems.length')}
              onSubmitEditing={handleSubmit}
            />
          </View>
          {!isMeasuring && (
            <Text variant="caption" weight="regular" color="muted">
              {t('orderItems.measureLaterHint')}
            </Text>
          )}
        </View>
      ) : (
        <FormStepper
          form={form}
          name="pieces"
          label={t('orderItems.pieces')}
          min={MIN_PIECE_COUNT}
          max={MAX_PIECE_COUNT}
        />
      )}
      {canSetPrice && <FormMoneyField form={form} name="unitPrice" label={t('orderItems.unitPrice')} />}
      <FormTextField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('orderItems.notePlaceholder')}
      />
      {statusField}
      {item && <ItemKindFields form={form} module={module} />}
      {isSaved && !isMeasuring && (
        <FormSwitchRow
          form={form}
          name="isNotCollected"
          label={t('orderItems.notCollected')}
          description={t('orderItems.notCollectedHint')}
        />
      )}
      {onRemove && (
        <Button
          label={t('orderItems.remove')}
          variant="dangerText"
          size="small"
          icon="trash-outline"
          onPress={onRemove}
        />
      )}
    </BottomSheet>
  );
}
