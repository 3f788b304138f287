import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const WARNING_RATIO = 0.85;

interface QuotaMeterProps {
  label: string;
  /** The amounts in words, such as "120 of 500 MB". */
  detail?: string;
  used: number;
  total: number;
  /** `progress` stays blue when full, for a count where full is the goal. */
  variant?: 'quota' | 'progress';
}

function getQuotaClassName(ratio: number): string {
  if (ratio >= 1) return 'bg-danger';
  return ratio >= WARNING_RATIO ? 'bg-warning' : 'bg-primary';
}

export function QuotaMeter({ label, detail, used, total, variant = 'quota' }: QuotaMeterProps): ReactNode {
  const ratio = used > 0 ? Math.min(used / total, 1) : 0;
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={detail}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant={variant === 'quota' ? 'label' : 'heading'}>{label}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border-control">
        <View
          style={{ width: `${percent}%` }}
          className={`h-2 rounded-full ${variant === 'quota' ? getQuotaClassName(ratio) : 'bg-primary'}`}
        />
      </View>
    </View>
  );
}
