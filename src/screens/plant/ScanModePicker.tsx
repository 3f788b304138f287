import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components';
import type { ScanAction } from '../../domain/plant/scanRules';

export type ScanMode = 'open' | ScanAction;

const MODES: { mode: ScanMode; icon: IconName }[] = [
  { mode: 'open', icon: 'search-outline' },
  { mode: 'measure', icon: 'resize-outline' },
  { mode: 'ready', icon: 'layers-outline' },
  { mode: 'loaded', icon: 'car-outline' },
  { mode: 'delivered', icon: 'checkmark-done-outline' },
];
// The largest scale at which the five labels fit a screen of 360 points.
const MAX_FONT_SCALE = 1.15;

interface ScanModePickerProps {
  value: ScanMode;
  onChange: (mode: ScanMode) => void;
}

/** Tiles instead of chips: they are larger for wet hands, and the selected one cannot scroll out of view. */
export function ScanModePicker({ value, onChange }: ScanModePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('scanning.modeLabel')} className="flex-row gap-1">
      {MODES.map(({ mode, icon }) => {
        const isSelected = mode === value;
        const label = t(`scanning.modes.${mode}`);
        const color = isSelected ? 'white' : 'secondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(mode)}
            className={`min-h-14 flex-1 items-center justify-center gap-0.5 rounded-field border ${isSelected ? 'border-inverse bg-inverse' : 'border-control bg-card'}`}
          >
            <Icon name={icon} color={color} />
            <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
