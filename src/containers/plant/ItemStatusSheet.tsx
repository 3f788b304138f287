import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  BottomSheet,
  buildTextRule,
  Button,
  ErrorNotice,
  FormSegmentedControl,
  FormTextField,
} from '../../components';
import { getItemTitle } from '../../domain/labels';
import { buildStatusMutations, MAX_RACK_LENGTH, normalizeRack } from '../../domain/plant/scanRules';
import type { OrderItem } from '../../domain/records';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { useSheetForm } from '../useSheetForm';

// "Delivered" is set by a hand-over, which also moves the order.
const STATUSES = ['received', 'ready', 'loaded'] as const;

interface ItemStatusSheetProps {
  isVisible: boolean;
  item: OrderItem;
  /** Preselected instead of the item's own status. */
  initialStatus?: OrderItem['status'];
  onClose: () => void;
}

export function ItemStatusSheet({
  isVisible,
  item,
  initialStatus = item.status,
  onClose,
}: ItemStatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    initialValues: { status: initialStatus, rack: item.rack },
    schema: object({ rack: buildTextRule(t, { isRequired: false, maxLength: MAX_RACK_LENGTH }) }),
    onSubmit: ({ status, rack }) =>
      saveMutations(buildStatusMutations(item, { status, rack: normalizeRack(rack) })),
    onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('plant.statusAndRack')}
      subtitle={getItemTitle(item)}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormSegmentedControl
        form={form}
        name="status"
        label={t('plant.status')}
        options={STATUSES.map((value) => ({ value, label: t(`itemStatuses.${value}`) }))}
      />
      <FormTextField
        form={form}
        name="rack"
        label={t('plant.rack')}
        placeholder={t('plant.rackPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={handleSubmit}
      />
    </BottomSheet>
  );
}
