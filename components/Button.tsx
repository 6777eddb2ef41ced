import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: {
    className: 'border border-border bg-surface',
    color: 'foreground',
  },
  danger: { className: 'bg-danger', color: 'on-primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  className,
}: ButtonProps) {
  const colors = useColors();
  const { color, className: variantClass } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-1',
        isCompact ? 'min-h-touch' : 'min-h-button',
        variantClass,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Typography variant="button" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
