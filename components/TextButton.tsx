import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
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
      <Typography variant="label" color={color} className="shrink">
        {label}
      </Typography>
    </Touchable>
  );
}
