import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, press feedback and a dimmed disabled state. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(
        'active:opacity-60',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
