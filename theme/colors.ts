import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

/** A foreground colour with the tinted background that it is legible on. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const TONES: Record<
  Tone,
  { color: ColorName; backgroundClass: string }
> = {
  primary: { color: 'primary', backgroundClass: 'bg-primary-subtle' },
  success: { color: 'success', backgroundClass: 'bg-success-subtle' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-subtle' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-subtle' },
  info: { color: 'info', backgroundClass: 'bg-info-subtle' },
  neutral: { color: 'foreground-muted', backgroundClass: 'bg-surface-muted' },
};

/** Returns the current palette, for props that take a colour value instead of a class. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
