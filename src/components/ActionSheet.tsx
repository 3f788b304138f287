import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export function ActionRow({
  label,
  description,
  icon,
  isDestructive = false,
  onPress,
}: SheetAction): ReactNode {
  return (
    <ListRow
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'danger' : 'main'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
      accessibilityLabel={description ? undefined : label}
      onPress={onPress}
    />
  );
}

interface ActionSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> {
  /** False entries are skipped, so an entry can be written as `isAllowed && {...}`. */
  actions: readonly (SheetAction | false)[];
}

/** Runs the chosen action after the sheet has closed, so the action may present any other UI. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const chosenAction = useRef<SheetAction | null>(null);

  function handleChoose(action: SheetAction) {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function handleHidden() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onHidden={handleHidden}>
      <View>
        {actions.map(
          (action) =>
            action && <ActionRow key={action.label} {...action} onPress={() => handleChoose(action)} />,
        )}
      </View>
    </BottomSheet>
  );
}
