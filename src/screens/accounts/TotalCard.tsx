import type { ReactNode } from 'react';

import { Card, Skeleton, Text } from '../../components';
import type { ColorName } from '../../theme';

interface TotalCardProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  color?: ColorName;
  caption?: string;
}

export function TotalCard({ label, value, color, caption }: TotalCardProps): ReactNode {
  return (
    <Card className="gap-0.5">
      <Text variant="small" color="muted">
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton width="50%" height={38} />
      ) : (
        <Text variant="hero" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      {!!caption && (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}
