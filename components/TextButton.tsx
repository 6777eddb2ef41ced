import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: TextVariant;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  variant = 'label',
  color = 'primary',
  isDisabled,
  className,
}: TextButtonProps) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch min-w-touch flex-row items-center justify-center gap-1.5',
        className,
      )}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Typography
        variant={variant}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
