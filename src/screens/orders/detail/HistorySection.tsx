import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SectionLabel, STAGE_TONES, Text } from '../../../components';
import { useDescribeEvent } from '../../../containers/orders/useDescribeEvent';
import type { Order } from '../../../domain/records';
import { getPreviousStage } from '../../../domain/stages';
import { colors, type Tone, tones } from '../../../theme';

interface HistoryRowProps {
  title: string;
  description: string;
  tone: Tone;
  isLast: boolean;
}

function HistoryRow({ title, description, tone, isLast }: HistoryRowProps) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          style={{
            backgroundColor: colors[tones[tone].foreground],
            borderColor: colors[tones[tone].background],
          }}
          className="mt-0.5 h-4 w-4 rounded-full border-4"
        />
        {!isLast && <View className="mt-0.5 w-0.5 flex-1 rounded-full bg-border-control" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
    </View>
  );
}

export function HistorySection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const describeEvent = useDescribeEvent();
  const { stageEvents } = order;

  return (
    <>
      <SectionLabel label={t('orderDetail.history')} className="-mb-1 mt-1" />
      <Card>
        <View role="list" aria-label={t('orderDetail.history')}>
          <HistoryRow
            title={t('orderDetail.created')}
            description={describeEvent({ at: order.createdAt, byUserId: null })}
            tone="neutral"
            isLast={stageEvents.length === 0}
          />
          {stageEvents.map((event, index) => {
            const stage = t(`stages.${event.to}`);
            return (
              <HistoryRow
                key={event.id}
                title={
                  event.to === getPreviousStage(event.from) ? t('orderDetail.movedBack', { stage }) : stage
                }
                description={describeEvent(event)}
                tone={STAGE_TONES[event.to]}
                isLast={index === stageEvents.length - 1}
              />
            );
          })}
        </View>
      </Card>
    </>
  );
}
