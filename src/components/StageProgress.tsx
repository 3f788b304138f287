import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderStage } from '../domain/records';
import { Text } from './Text';

const STEPS: OrderStage[] = ['pickup', 'washing', 'distribution', 'delivered'];

interface StageProgressProps {
  stage: OrderStage;
  /** The text under each stage, usually the formatted date on which it was reached. */
  captions?: Partial<Record<OrderStage, string>>;
}

/** The four steps of an order. A cancelled order has no current step, so every bar is grey. */
export function StageProgress({ stage, captions = {} }: StageProgressProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(stage);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stage')}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={currentIndex + 1}
      aria-valuetext={t(`stages.${stage}`)}
      className="flex-row gap-1"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1">
          <View
            className={`mb-2 h-1.5 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-border-control'}`}
          />
          <Text
            variant="caption"
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index <= currentIndex ? 'main' : 'muted'}
            // A single word shrinks to fit; a browser cannot shrink text, so two words wrap.
            numberOfLines={t(`stages.${step}`).split(' ').length}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
          >
            {t(`stages.${step}`)}
          </Text>
          {captions[step] !== undefined && (
            <Text variant="caption" weight="regular" color="muted">
              {captions[step]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
