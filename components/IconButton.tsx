import type { LucideIcon } from 'lucide-react-native';

import { SHADOWS } from '../theme/effects';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  plain: { className: '', color: 'foreground-muted' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'surface' ? SHADOWS.card : undefined}
      className={`h-touch w-touch items-center justify-center rounded-full ${className}`}
    >
      <Icon
        icon={icon}
        color={isFilled ? 'primary' : color}
        isFilled={isFilled}
      />
    </Touchable>
  );
}
