import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Hides the visible label. The control still has it as its accessible label. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function getFieldClassName(error: string | undefined, isFocused = false): string {
  const borderClassName = isFocused ? 'border-primary' : 'border-field';
  // The outline shows the keyboard focus also on a field whose border shows an error.
  const focusClassName = isFocused
    ? `web:outline web:outline-1 ${error ? 'web:outline-danger' : 'web:outline-primary'}`
    : '';
  return `min-h-12 flex-row items-center gap-2 rounded-field border bg-card px-3.5 ${error ? 'border-danger' : borderClassName} ${focusClassName}`;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hidesLabel = false,
  hint,
  error,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hidesLabel && (
        <Text variant="label" weight="medium" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" weight="regular" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
