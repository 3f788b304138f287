import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '../../components';
import { useFormat } from '../../i18n';
import type { QueueSubject } from '../../store/sync/queueEndpoints';
import type { Tone } from '../../theme';
import type { ChangeDescription } from './describeMutation';

interface ChangeSummaryProps {
  description: ChangeDescription;
  subject?: QueueSubject;
  tone: Tone;
}

export function ChangeSummary({ description, subject = {}, tone }: ChangeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, title, detail, occurredAt } = description;
  const { orderNumber, customerName } = subject;
  const orderName =
    orderNumber === null
      ? t('sync.unnumberedOrderSubject')
      : orderNumber && t('sync.orderSubject', { number: orderNumber });
  const subjectText = [orderName, customerName].filter(Boolean).join(' · ');

  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {[subjectText, detail].filter(Boolean).map((line) => (
          <Text key={line} variant="small" color="secondary">
            {line}
          </Text>
        ))}
        <Text variant="caption" color="muted" className="mt-1">
          {format.formatDateTime(occurredAt)}
        </Text>
      </View>
    </View>
  );
}
