import type { ReactNode } from 'react';

import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';

export function SectionLabel({ label, className }: { label: string; className?: string }): ReactNode {
  const { convertToUpperCase } = useFormat();
  return (
    <Text
      role="heading"
      aria-label={label}
      variant="caption"
      weight="semibold"
      color="muted"
      style={{ letterSpacing: 0.6 }}
      className={className}
    >
      {convertToUpperCase(label)}
    </Text>
  );
}
