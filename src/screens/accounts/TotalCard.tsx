import type { ReactNode } from 'react';

import { Card, Text } from '../../components';
import { HeadlineAmount } from './HeadlineAmount';

interface TotalCardProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  caption?: string;
}

export function TotalCard({ label, value, caption }: TotalCardProps): ReactNode {
  return (
    <Card className="gap-0.5">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <HeadlineAmount text={value} />
      {!!caption && (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}
