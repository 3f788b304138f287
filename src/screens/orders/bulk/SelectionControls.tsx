import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components';
import type { OrderSelection } from './useOrderSelection';

/** Starts selecting, and then selects or clears every listed order. */
export function SelectButton({ selection }: { selection: OrderSelection }): ReactNode {
  const { t } = useTranslation();
  if (selection.actions.length === 0) return null;
  const buttonProps = { variant: 'text', size: 'small', className: '-my-2 -mr-3' } as const;
  if (selection.isActive && !selection.isEverythingSelected) {
    return (
      <Button key="all" label={t('selection.selectAll')} onPress={selection.selectAll} {...buttonProps} />
    );
  }
  return (
    <Button
      label={t(selection.isActive ? 'selection.clear' : 'selection.start')}
      onPress={selection.selectNone}
      {...buttonProps}
    />
  );
}

export function BulkActionButtons({
  selection: { actions, orders, endSelection },
}: {
  selection: OrderSelection;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      {actions.map(({ name, Action }) => (
        <View key={name} className="grow basis-36">
          <Action orders={orders} onDone={endSelection} />
        </View>
      ))}
    </View>
  );
}
