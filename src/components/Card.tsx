import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  /** Marks the card whose detail is open beside the list. */
  isSelected?: boolean;
  /** `rows` pads only the sides, for children that pad themselves vertically. */
  padding?: 'all' | 'rows' | 'none';
  className?: string;
}

const PADDING_CLASS_NAMES = { all: 'p-4', rows: 'px-4', none: '' };

export function Card({
  children,
  onPress,
  onLongPress,
  isChecked,
  accessibilityLabel,
  isSelected = false,
  padding = 'all',
  className = '',
}: CardProps): ReactNode {
  const cardProps = {
    style: shadows.card,
    className: `rounded-card border bg-card ${isSelected || isChecked ? 'border-primary' : 'border-card'} ${PADDING_CLASS_NAMES[padding]} ${className}`,
  };
  if (!onPress) return <View {...cardProps}>{children}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      {...cardProps}
    >
      {children}
    </Touchable>
  );
}

export function Divider({ className = '' }: { className?: string }): ReactNode {
  return <View className={`h-px bg-inset ${className}`} />;
}

/** A card with a divider between each two of its direct children. */
export function ListCard({ children, className }: { children: ReactNode; className?: string }): ReactNode {
  return (
    <Card padding="rows" className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
