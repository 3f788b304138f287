import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { shadows } from '../theme';
import { Button } from './Button';
import { Overlay } from './modal/Overlay';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Cancel order". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  isVisible: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  onHidden?: () => void;
}

/** Screens ask through `useConfirm`, which renders this dialog. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  onHidden,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} label={title} placement="center" onClose={onCancel} onHidden={onHidden}>
      <View style={shadows.overlay} className="w-full max-w-sm shrink gap-2 rounded-sheet bg-card p-5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!message && (
          <ScrollView className="grow-0">
            <Text variant="small" color="secondary">
              {message}
            </Text>
          </ScrollView>
        )}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
          className="mt-3"
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Overlay>
  );
}
