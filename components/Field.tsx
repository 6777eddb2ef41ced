import clsx from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Typography variant="captionStrong" color="foreground-muted">
        {label}
      </Typography>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Typography variant="caption" color="foreground-muted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Typography role="alert" variant="captionStrong" color="danger">
      {message}
    </Typography>
  );
}

export function getControlClass({
  hasError = false,
  isFocused = false,
} = {}): string {
  // A `primary` focus border would be mistaken for the `danger` one.
  const borderClass = isFocused ? 'border-foreground' : 'border-border';
  return `min-h-input flex-row items-center rounded-input border bg-surface ${hasError ? 'border-danger' : borderClass}`;
}
